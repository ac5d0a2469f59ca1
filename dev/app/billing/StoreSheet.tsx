import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useMutation } from '@/hooks/useMutation';
import { useOptionalMember } from '@/lib/session/sessionStore';

import { getFakeProduct, useStoreSheetStore, type StoreSheetRequest } from './fakeBilling';
import { simulateStoreEvent } from './simulateStoreEvent';

function ManagementActions(): ReactNode {
  const { runMutation, isDisabled } = useMutation(simulateStoreEvent);
  return (
    <>
      <Button
        label="Renew now"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => runMutation('renew')}
      />
      <Button
        label="Cancel subscription"
        variant="danger"
        isDisabled={isDisabled}
        onPress={() => runMutation('cancel')}
      />
    </>
  );
}

function StoreSheet({ kind, closeSheet }: StoreSheetRequest): ReactNode {
  const email = useOptionalMember()?.email;
  return (
    <Sheet title="Sandbox store" onClose={() => closeSheet(false)}>
      <RowGroup>
        <ListRow
          leading={<Logo size={40} />}
          title="Mimoza VIP"
          subtitle="Renews monthly"
          trailing={<AppText variant="bodyStrong">{getFakeProduct('en').formattedPrice}</AppText>}
        />
        <ListRow title="Store account" subtitle={email} />
      </RowGroup>
      <Notice tone="accent" message="This is a test store. No money changes hands." />
      {kind === 'purchase' ? (
        <Button label="Confirm purchase" onPress={() => closeSheet(true)} />
      ) : (
        <ManagementActions />
      )}
    </Sheet>
  );
}

export function StoreSheetHost(): ReactNode {
  const request = useStoreSheetStore((state) => state.request);
  return request && <StoreSheet {...request} />;
}
