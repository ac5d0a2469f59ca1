import type { ReactNode } from 'react';

import type { Mutation } from '@/hooks/useMutation';

import { Button, type ButtonProps } from './Button';

/** Runs `mutation`, with a spinner while it is pending. It is disabled while offline. */
export function MutationButton({
  mutation: { runMutation, isPending, isDisabled },
  ...buttonProps
}: Omit<ButtonProps, 'onPress' | 'isLoading' | 'isDisabled'> & { mutation: Mutation }): ReactNode {
  return <Button {...buttonProps} isLoading={isPending} isDisabled={isDisabled} onPress={runMutation} />;
}
