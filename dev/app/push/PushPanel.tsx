import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';

import { StoredSwitchRow } from '../StoredSwitchRow';
import { simulatesBackground } from './fakeDevice';
import { BACKGROUND_MODE_HINT } from './fakePushSystem';

export function PushPanel(): ReactNode {
  return (
    <Section title="Push">
      <RowGroup>
        <StoredSwitchRow
          title="Deliver as in the background"
          subtitle={BACKGROUND_MODE_HINT}
          storedValue={simulatesBackground}
        />
      </RowGroup>
    </Section>
  );
}
