import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type FieldError, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { RefusalError } from '@/lib/errors';
import { isRefusalReason } from '@domain/refusals';

import { useMutation, type Mutation } from './useMutation';

const MAX_VISIBLE_FIELD_COUNT = 5;

function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small') {
    const minimum = Number(issue.minimum);
    if (issue.origin === 'number') return t('common.validation.minNumber', { minimum });
    return minimum <= 1 ? t('common.validation.required') : t('common.validation.minLength', { minimum });
  }
  if (issue.code === 'too_big') {
    return t(issue.origin === 'string' ? 'common.validation.maxLength' : 'common.validation.maxNumber', {
      maximum: Number(issue.maximum),
    });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('common.validation.email');
  if (issue.input === undefined || issue.input === null) return t('common.validation.required');
  const expectsNumber = issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected);
  return t(expectsNumber ? 'common.validation.wholeNumber' : 'common.validation.invalid');
}

/** An issue made by `createIssue` carries a refusal reason as its message. */
export function describeFieldError(error: FieldError | undefined): string | undefined {
  return isRefusalReason(error?.message) ? t(`refusals.${error.message}`) : error?.message;
}

/** Fields that the member has not edited follow `initialValues`, so a form opened from the cache saves no stale value. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  initialValues: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema, { error: translateIssue }),
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
}

/** Validates `form`, then runs `action`. Render `errorMessage` beside the submit button. */
export function useFormSubmit<Input extends FieldValues, Output, Arguments extends unknown[]>(
  form: UseFormReturn<Input, unknown, Output>,
  action: (values: Output, ...args: Arguments) => Promise<unknown>,
): Mutation<Arguments> {
  async function submitForm(...args: Arguments): Promise<void> {
    let needsSummary = false;
    await form.handleSubmit(
      (values) => action(values, ...args),
      // In a long form the invalid field can be out of view.
      () => (needsSummary = Object.keys(form.getValues()).length > MAX_VISIBLE_FIELD_COUNT),
    )();
    if (needsSummary) throw new RefusalError('invalid_input');
  }
  return useMutation(submitForm, { errorDisplay: 'inline' });
}
