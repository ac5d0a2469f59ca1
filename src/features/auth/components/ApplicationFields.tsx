import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormFields';
import { EMAIL_INPUT_PROPS } from '@/components/form/TextField';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { openLegalPage } from '@/features/links';
import type { Application, ApplicationFormValues } from '@domain/auth/application';

import { FormCheckbox } from './FormCheckbox';

const LEGAL_PAGE_NAMES = ['terms', 'privacy'] as const;

export function ApplicationFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<ApplicationFormValues, unknown, Application>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="firstName"
        label={t('auth.signUp.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField control={control} name="email" label={t('auth.email')} {...EMAIL_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="referralCode"
        label={t('auth.signUp.referralCode')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Column gap="xs">
        <FormCheckbox control={control} name="hasDeclaredEligibility" label={t('auth.signUp.eligibility')} />
        <FormCheckbox control={control} name="hasAcceptedTerms" label={t('auth.signUp.acceptance')} />
        <Row isWrapping gap="none" style={layoutStyles.centered}>
          {LEGAL_PAGE_NAMES.map((pageName) => (
            <Button
              key={pageName}
              label={t(`auth.signUp.${pageName}`)}
              variant="text"
              onPress={() => openLegalPage(pageName)}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}
