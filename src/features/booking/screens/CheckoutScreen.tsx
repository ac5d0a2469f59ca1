import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/Screen';
import { EventLoader } from '@/features/events';
import { useCallableQuery } from '@/hooks/useCallableQuery';
import type { ScreenProps } from '@/lib/routes';
import { getCapabilitiesContract } from '@domain/capabilities/contracts';

import { CheckoutForm } from '../components/CheckoutForm';

export function CheckoutScreen({ params }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  // The form does not wait for this answer: without a processor, `createOrder` refuses before holding a seat.
  if (useCallableQuery(getCapabilitiesContract, {}).value?.hasPayments === false) {
    return (
      <StackScreen title={t('booking.checkout.title')}>
        <EmptyState
          icon={CreditCard}
          title={t('booking.checkout.unavailable.title')}
          message={t('booking.checkout.unavailable.message')}
        />
      </StackScreen>
    );
  }
  return <EventLoader eventId={params.eventId}>{(event) => <CheckoutForm event={event} />}</EventLoader>;
}
