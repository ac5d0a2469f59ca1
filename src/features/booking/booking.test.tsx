import { act, fireEvent, screen } from '@testing-library/react-native';

import { openScreen } from '@/lib/routes/navigation';
import { buildEvent, buildMember } from '@dev/seed/factories';
import { getCapabilitiesContract } from '@domain/capabilities/contracts';
import { eventCollection } from '@domain/events/event';
import { createOrderContract, createRsvpContract } from '@domain/ticketing/contracts';
import { orderCollection, orderSchema } from '@domain/ticketing/order';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import { createFirebaseError, createRefusalResponse } from '@test/native/FakeBackend';
import { createBackend, renderApp, TEST_SETTINGS } from '@test/native/renderApp';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

async function openEvent(priceMinor: number) {
  const member = buildMember();
  const event = buildEvent({ priceMinor });
  const backend = createBackend(member);
  backend.setDocuments(eventCollection, [event]);
  await renderApp(backend);
  await screen.findByText(event.title);
  act(() => openScreen('EventDetail', { eventId: event.id }));
  return { backend, event, member };
}

test('a double tap sends one RSVP, contention is retried, and a refusal is translated', async () => {
  const { backend } = await openEvent(0);
  const createRsvp = backend.mockCallable(createRsvpContract, () =>
    Promise.reject(createRefusalResponse('sold_out')),
  );
  createRsvp.mockImplementationOnce(() => Promise.reject(createFirebaseError('functions/aborted')));
  const button = await screen.findByText('RSVP');
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(await screen.findByText('This event is sold out.')).toBeOnTheScreen();
  expect(createRsvp).toHaveBeenCalledTimes(2);
});

test('without a processor, Checkout shows the unavailable state', async () => {
  const { backend } = await openEvent(5000);
  backend.mockCallable(getCapabilitiesContract, () => ({
    hasPayments: false,
    hasBilling: false,
    hasPush: false,
  }));
  fireEvent.press(await screen.findByText('Buy ticket'));
  expect(await screen.findByText('Ticket sales aren’t open yet')).toBeOnTheScreen();
});

test('a retried order keeps its request id, and the return URL alone never shows Paid', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { backend, event, member } = await openEvent(5000);
  const order = orderSchema.parse({
    id: 'order-1',
    memberId: member.id,
    eventId: event.id,
    quantity: 1,
    amountMinor: 5000,
    currency: 'TRY',
    status: 'created',
    checkoutUrl: 'https://pay.example/1',
    createdAt: new Date(),
    expiresAt: addMilliseconds(new Date(), 30 * MINUTE_MS),
  });
  const createOrder = backend.mockCallable(createOrderContract, () => {
    backend.setDocuments(orderCollection, [order]);
    return { orderId: order.id, checkoutUrl: order.checkoutUrl };
  });
  createOrder.mockImplementationOnce(() => Promise.reject(createFirebaseError('functions/internal')));
  fireEvent.press(await screen.findByText('Buy ticket'));
  fireEvent.press(await screen.findByText('Continue to payment'));
  await screen.findByText(/couldn’t reach Mimoza/);
  fireEvent.press(await screen.findByRole('button', { name: 'Continue to payment', disabled: false }));

  const webView = await screen.findByLabelText('Payment');
  expect(createOrder.mock.calls[1]).toEqual(createOrder.mock.calls[0]);
  expect(webView.props.source).toEqual({ uri: order.checkoutUrl });
  fireEvent(webView, 'shouldStartLoadWithRequest', {
    url: `${TEST_SETTINGS.linkOrigin}/checkout/return?status=paid`,
  });
  expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
  act(() => backend.setDocuments(orderCollection, [{ ...order, status: 'paid' }]));
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  warn.mockRestore();
});
