import type { ComponentProps, ReactNode } from 'react';

import { MutationButton } from '../MutationButton';
import { Notice } from '../Notice';

/** A `MutationButton` below its mutation's error. */
export function SubmitButton(props: ComponentProps<typeof MutationButton>): ReactNode {
  return (
    <>
      <Notice message={props.mutation.errorMessage} />
      <MutationButton {...props} />
    </>
  );
}
