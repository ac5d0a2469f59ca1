import type { ReactNode } from 'react';

import type { Mutation } from '@/hooks/useMutation';

import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

/** A button that runs `mutation`, below its error. */
export function SubmitButton({
  mutation,
  ...buttonProps
}: { mutation: Mutation } & Pick<ButtonProps, 'label' | 'icon' | 'variant'>): ReactNode {
  return (
    <>
      <Notice message={mutation.errorMessage} />
      <Button
        {...buttonProps}
        isLoading={mutation.isPending}
        isDisabled={mutation.isDisabled}
        onPress={mutation.runMutation}
      />
    </>
  );
}
