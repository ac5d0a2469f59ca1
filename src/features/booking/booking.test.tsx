import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { openScreen } from '@/lib/routes/navigation';
import { buildEvent, buildMember, buildTicket } from '@dev/seed/factories';
import { buildOrder } from '@dev/seed/orderFactory';
import { getCapabilitiesContract } from '@domain/capabilities/contracts';
import { eventCollection } from '@domain/events/event';
import { createProfile, profileCollection } from '@domain/members/member';
import { formatMemberNumber } from '@domain/members/memberNumber';
import {
  createOrderContract,
  createRsvpContract,
  renameGuestContract,
  transferTicketContract,
} from '@domain/ticketing/contracts';
import { orderCollection } from '@domain/ticketing/order';
import { ticketCollection } from '@domain/tickets/ticket';
import { addMilliseconds, HOUR_MS } from '@domain/time/durations';
import { createFirebaseError, createRefusalResponse } from '@test/native/FakeBackend';
import { createBackend, renderApp, TEST_SETTINGS } from '@test/native/renderApp';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const UNPAID_ORDER = { status: 'created', checkoutUrl: 'https://pay.example/1' } as const;

// A running clock would update the countdown outside `act`.
beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
});

async function openEvent(priceMinor: number) {
  const member = buildMember();
  const event = buildEvent({ priceMinor });
  const backend = createBackend(member);
  backend.setDocuments(eventCollection, [event]);
  await renderApp(backend);
  await screen.findByText(event.title);
  await act(async () => openScreen('EventDetail', { eventId: event.id }));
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
  const order = buildOrder({ ...UNPAID_ORDER, memberId: member.id, eventId: event.id });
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

async function openUnpaidOrder(createdAt: Date) {
  const { backend, event, member } = await openEvent(5000);
  const order = buildOrder({ ...UNPAID_ORDER, memberId: member.id, eventId: event.id, createdAt });
  await act(async () => backend.setDocuments(orderCollection, [order]));
  fireEvent.press(await screen.findByText('View unpaid order'));
  await screen.findByText('Payment pending');
}

test.each([-3, 3])('an order stays payable when the device clock is %d hours off', async (offsetHours) => {
  await openUnpaidOrder(addMilliseconds(new Date(), offsetHours * HOUR_MS));
  expect(screen.getByText('Not paid yet')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Resume payment'));
  expect(await screen.findByLabelText('Payment')).toBeOnTheScreen();
});

test('the payment page loads 3-D Secure frames, opens bank apps and detects a POST return', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await openUnpaidOrder(new Date());
  fireEvent.press(screen.getByText('Resume payment'));
  const webView = await screen.findByLabelText('Payment');
  // The library's own filter runs before the app's handler.
  const { createOnShouldStartLoadWithRequest } = jest.requireActual('react-native-webview/lib/WebViewShared');
  const loadedUrls: string[] = [];
  const handleRequest = createOnShouldStartLoadWithRequest(
    (shouldStart: boolean, url: string) => shouldStart && loadedUrls.push(url),
    webView.props.originWhitelist,
    webView.props.onShouldStartLoadWithRequest,
  );
  const requestUrls = (...urls: string[]) =>
    act(async () => urls.forEach((url) => handleRequest({ nativeEvent: { url } })));
  const frameUrls = ['https://acs.example/', 'about:srcdoc', 'data:text/html,', 'blob:https://pay.example/1'];

  await requestUrls(
    ...frameUrls,
    'bank://confirm?id=1',
    'intent://confirm?id=2#Intent;package=example.bank;scheme=bank;end',
    'file:///receipt.html',
  );
  expect(loadedUrls).toEqual(frameUrls);
  expect(jest.mocked(openURL).mock.calls).toEqual([['bank://confirm?id=1'], ['bank://confirm?id=2']]);

  jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity found.'));
  await requestUrls('bank://confirm?id=3');
  expect(screen.getByText(/^That app didn’t open/)).toBeOnTheScreen();

  fireEvent(webView, 'loadStart', { nativeEvent: { url: `${TEST_SETTINGS.linkOrigin}/checkout/return` } });
  expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
  warn.mockRestore();
});

async function openGuestTicketActions() {
  const member = buildMember();
  const event = buildEvent({ priceMinor: 5000 });
  const ticket = buildTicket({ eventId: event.id, memberId: member.id, kind: 'paid', isGuest: true });
  const backend = createBackend(member);
  backend.setDocuments(eventCollection, [event]);
  backend.setDocuments(ticketCollection, [ticket]);
  await renderApp(backend);
  fireEvent.press(await screen.findByRole('tab', { name: 'Wallet' }));
  fireEvent.press(await screen.findByText('Manage'));
  return { backend, ticket };
}

test('a transfer names the chosen namesake by her member number', async () => {
  const { backend, ticket } = await openGuestTicketActions();
  const transferTicket = backend.mockCallable(transferTicketContract);
  backend.setDocuments(
    profileCollection,
    ['ayse-1', 'ayse-2'].map((id) => createProfile(buildMember({ id, firstName: 'Ayşe' }))),
  );
  const memberNumber = `No. ${formatMemberNumber('ayse-2')}`;

  fireEvent.press(screen.getByText('Transfer ticket'));
  fireEvent.press(await screen.findByText(memberNumber));
  await screen.findByText(`Transfer to Ayşe (${memberNumber})?`);
  fireEvent.press(screen.getByText('Transfer'));

  await screen.findByText('Ticket sent to Ayşe');
  expect(transferTicket.mock.calls).toEqual([[{ ticketId: ticket.id, recipientId: 'ayse-2' }]]);
});

test('a typed guest name is not discarded without a question, and saving asks none', async () => {
  const { backend, ticket } = await openGuestTicketActions();
  const renameGuest = backend.mockCallable(renameGuestContract);
  fireEvent.press(screen.getByText('Edit guest’s name'));
  fireEvent.changeText(await screen.findByLabelText('Guest’s name'), ' Çağla ');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(await screen.findByText('Keep editing'));
  fireEvent.press(await screen.findByText('Save'));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull());
  expect(renameGuest.mock.calls).toEqual([[{ ticketId: ticket.id, holderName: 'Çağla' }]]);
});
