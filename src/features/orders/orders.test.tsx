import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openScreen } from '@/lib/routes/navigation';
import { buildEvent, buildMember } from '@dev/seed/factories';
import { buildOrder } from '@dev/seed/orderFactory';
import { getGuestListChangesContract, getGuestListPageContract } from '@domain/checkIn/contracts';
import { getEventStatisticsContract } from '@domain/dashboard/contracts';
import { eventCollection } from '@domain/events/event';
import { createProfile, profileCollection } from '@domain/members/member';
import {
  cancelEventContract,
  getRefundProgressContract,
  messageHoldersContract,
  refundOrderContract,
} from '@domain/ticketing/contracts';
import { DELETED_MEMBER_ID, orderCollection } from '@domain/ticketing/order';
import { setNetworkConnected } from '@test/native/device';
import { createRefusalResponse } from '@test/native/FakeBackend';
import { pressLastButton } from '@test/native/pressButton';
import { createBackend, renderApp } from '@test/native/renderApp';

const admin = buildMember({ role: 'admin', firstName: 'Leyla' });
const event = buildEvent({ priceMinor: 125_000 });
const params = { eventId: event.id };
const order = buildOrder({ ...params, memberId: DELETED_MEMBER_ID });

async function renderScreen(screenName: 'EventOrders' | 'MessageHolders' | 'EventDashboard') {
  const backend = createBackend(admin);
  const guestList = { guestRows: [], syncCursor: new Date().toISOString(), lastTicketId: null };
  backend.mockCallable(getGuestListPageContract, () => guestList);
  backend.mockCallable(getGuestListChangesContract, () => new Promise(() => undefined));
  backend.mockCallable(getEventStatisticsContract, () => ({
    checkedInCount: 0,
    conflictCount: 0,
    revenueMinor: 0,
    refundCount: 0,
    arrivalBuckets: [],
  }));
  backend.setDocuments(eventCollection, [event]);
  backend.setDocuments(orderCollection, [order]);
  await renderApp(backend);
  await screen.findByText(event.title);
  await act(async () => openScreen(screenName, params));
  return backend;
}

test('refunds an order only after confirmation, and not offline', async () => {
  const backend = await renderScreen('EventOrders');
  const refundOrder = backend.mockCallable(refundOrderContract);
  await pressLastButton(/Former member/);
  await pressLastButton('Refund order');
  expect(refundOrder).not.toHaveBeenCalled();

  await pressLastButton('Refund ₺1,250');
  await waitFor(() => expect(refundOrder).toHaveBeenCalledWith({ orderId: order.id }));

  await setNetworkConnected(false);
  expect(screen.getByRole('button', { name: 'Refund order' })).toBeDisabled();
});

test('cancels an event, shows its refund progress and retries a failed refund', async () => {
  const backend = await renderScreen('EventDashboard');
  const refundOrder = backend.mockCallable(refundOrderContract);
  backend.mockCallable(getRefundProgressContract, () => ({
    paymentCount: 2000,
    refundedCount: 1200,
    failingCount: 1,
  }));
  backend.mockCallable(cancelEventContract, () => {
    backend.setDocuments(eventCollection, [{ ...event, status: 'cancelled' }]);
    backend.setDocuments(orderCollection, [{ ...order, refundStatus: 'failing', refundAttemptCount: 2 }]);
    return {};
  });
  await pressLastButton('Cancel event');
  await screen.findByText('Cancel this event?');
  await pressLastButton('Cancel event');

  expect(
    await screen.findByRole('progressbar', { name: '1,200 of 2,000 orders refunded.' }),
  ).toBeOnTheScreen();
  await pressLastButton('1 refund failed');
  await pressLastButton(/Former member/);
  await pressLastButton('Retry now');
  expect(refundOrder).toHaveBeenCalledWith({ orderId: order.id });
});

test('keeps a message that the server refuses, and shows the reason', async () => {
  const backend = await renderScreen('MessageHolders');
  backend.mockCallable(messageHoldersContract, () =>
    Promise.reject(createRefusalResponse('no_ticket_holders')),
  );
  await pressLastButton('Send message');
  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Message'), 'Doors open at seven.');
  await pressLastButton('Send message');
  await pressLastButton('Send');

  expect(await screen.findByText('Nobody holds a ticket for this event yet.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Doors open at seven.')).toBeOnTheScreen();
});

test('a VIP buyer’s order shows her crown', async () => {
  const backend = await renderScreen('EventOrders');
  const buyer = buildMember({ firstName: 'Elif', tier: 'vip' });
  await act(async () => {
    backend.setDocuments(profileCollection, [createProfile(buyer)]);
    backend.setDocuments(orderCollection, [buildOrder({ ...params, memberId: buyer.id })]);
  });

  await screen.findByText('Elif');
  expect(screen.getAllByTestId('vip-crown', { includeHiddenElements: true })).toHaveLength(1);
});
