import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useMutation } from '@/hooks/useMutation';
import { useOptionalMember } from '@/lib/session/sessionStore';

import { STORE_EVENTS, type StoreEvent } from '../../functions/billing/contracts';
import { simulateStoreEvent } from './simulateStoreEvent';

const EVENT_LABELS: Record<StoreEvent, string> = {
  renew: 'Renew',
  cancel: 'Stop renewal',
  grace: 'Fail renewal',
  lapse: 'Lapse',
  refund: 'Refund',
};

export function BillingPanelSection(): ReactNode {
  const [isNotificationLost, setIsNotificationLost] = useState(false);
  const { runMutation, isDisabled } = useMutation(simulateStoreEvent);
  if (useOptionalMember()?.status !== 'active') return null;
  return (
    <Section title="VIP subscription">
      <Row isWrapping>
        {STORE_EVENTS.map((event) => (
          <Button
            key={event}
            label={EVENT_LABELS[event]}
            variant="secondary"
            isCompact
            isDisabled={isDisabled}
            onPress={() => runMutation(event, isNotificationLost)}
          />
        ))}
      </Row>
      <RowGroup>
        <SwitchRow
          title="Drop the store notification"
          subtitle="A renewal then arrives at the next app start"
          value={isNotificationLost}
          onChange={setIsNotificationLost}
        />
      </RowGroup>
    </Section>
  );
}
