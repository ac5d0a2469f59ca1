import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { useIsOffline } from '@/lib/connection';

import { DecisionSheet, type Decision } from './DecisionSheet';

type Appearance = Pick<ButtonProps, 'variant' | 'style'>;

/** An admin action that asks first, and takes a reason for the affected member. */
export function DecisionButton({
  decision,
  ...buttonProps
}: Appearance & { label: string; decision: Decision }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="danger" {...buttonProps} isDisabled={useIsOffline()} onPress={() => setIsOpen(true)} />
      {isOpen && <DecisionSheet {...decision} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function RemovalButton({
  targetType,
  onConfirm,
  ...appearance
}: Appearance & Pick<Decision, 'onConfirm'> & { targetType: 'message' | 'job' | 'business' }): ReactNode {
  const { t } = useTranslation();
  const label = t(`moderation.remove.${targetType}.action`);
  return (
    <DecisionButton
      {...appearance}
      label={label}
      decision={{
        title: t(`moderation.remove.${targetType}.title`),
        message: t(`moderation.remove.${targetType}.message`),
        confirmLabel: label,
        // The sender of a message gets no notice, because it could identify the reporter.
        hasReasonField: targetType !== 'message',
        onConfirm,
      }}
    />
  );
}
