import type { ReactNode } from 'react';

import { SwitchRow, type SwitchRowProps } from '@/components/SwitchRow';
import { runInBackground } from '@/lib/logging';
import { useStoredValue, type StoredValue } from '@/lib/storage/storedValue';

export function StoredSwitchRow({
  storedValue,
  ...rowProps
}: Pick<SwitchRowProps, 'title' | 'subtitle'> & { storedValue: StoredValue<boolean> }): ReactNode {
  return (
    <SwitchRow
      {...rowProps}
      value={useStoredValue(storedValue)}
      onChange={(value) => runInBackground(`Storing "${rowProps.title}"`, storedValue.setValue(value))}
    />
  );
}
