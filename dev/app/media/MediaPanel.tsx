import type { ReactNode } from 'react';

import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';

import { StoredSwitchRow } from '../StoredSwitchRow';
import { failsUploads, usesFakeMediaStore } from './mediaOptions';

export function MediaPanel(): ReactNode {
  return (
    <Section title="Media">
      <RowGroup>
        <StoredSwitchRow
          title="Keep images on this device"
          subtitle="Other devices get a plain placeholder"
          storedValue={usesFakeMediaStore}
        />
        <StoredSwitchRow title="Fail uploads" storedValue={failsUploads} />
      </RowGroup>
    </Section>
  );
}
