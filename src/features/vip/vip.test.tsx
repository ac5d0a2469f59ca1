import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openScreen } from '@/lib/routes/navigation';
import { buildMember } from '@dev/seed/factories';
import { getCapabilitiesContract } from '@domain/capabilities/contracts';
import { memberCollection } from '@domain/members/member';
import { verifyPurchaseContract } from '@domain/vip/contracts';
import { setAppState } from '@test/native/device';
import { createFirebaseError, createRefusalResponse } from '@test/native/FakeBackend';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

function setUpStore() {
  const member = buildMember();
  const backend = createBackend(member);
  const verifyPurchase = backend.mockCallable(verifyPurchaseContract, () => {
    backend.setDocuments(memberCollection, [buildMember({ id: member.id, tier: 'vip' })]);
    return { isActive: true };
  });
  const billing = {
    getProduct: async () => ({ store: 'google', formattedPrice: '£90', period: 'year' }) as const,
    purchase: jest.fn(async (): Promise<string | null> => 'receipt'),
    restore: jest.fn(async () => ['receipt']),
    acknowledgePurchase: jest.fn(async () => undefined),
    openManagementPage: jest.fn(async () => undefined),
  };
  async function startPurchase() {
    await renderApp(backend, { billing });
    act(() => openScreen('VipUpgrade'));
    fireEvent.press(await screen.findByText('Subscribe'));
    await waitFor(() => expect(billing.purchase).toHaveBeenCalled());
  }
  return { backend, billing, verifyPurchase, startPurchase };
}

test('shows the price from the store, and acknowledges a verified purchase', async () => {
  const { billing, startPurchase } = setUpStore();
  await startPurchase();

  await screen.findByText('Welcome to VIP');
  expect(screen.getByText(/£90 is charged to your Google Play account every year/)).toBeOnTheScreen();
  expect(billing.acknowledgePurchase).toHaveBeenCalledWith('receipt');
  fireEvent.press(screen.getByText('Manage subscription'));
  await waitFor(() => expect(billing.openManagementPage).toHaveBeenCalled());
});

test('sends no request after a cancelled purchase, nor at the next launch', async () => {
  const { backend, billing, verifyPurchase, startPurchase } = setUpStore();
  billing.purchase.mockResolvedValue(null);
  await startPurchase();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled());
  await restartApp(backend, { billing });

  expect(billing.restore).not.toHaveBeenCalled();
  expect(verifyPurchase).not.toHaveBeenCalled();
});

test('verifies a purchase once at the next launch when the app was terminated in the store sheet', async () => {
  const { backend, billing, verifyPurchase, startPurchase } = setUpStore();
  billing.purchase.mockReturnValue(new Promise(() => undefined));
  await startPurchase();
  await restartApp(backend, { billing });
  await waitFor(() => expect(billing.acknowledgePurchase).toHaveBeenCalled());

  await setAppState('background');
  await setAppState('active');
  await waitFor(() => expect(billing.restore).toHaveBeenCalledTimes(2));
  expect(verifyPurchase.mock.calls).toEqual([[{ receipt: 'receipt' }]]);
});

test('retries a failed verification without a second purchase', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { billing, verifyPurchase, startPurchase } = setUpStore();
  verifyPurchase.mockImplementationOnce(() => Promise.reject(createFirebaseError('functions/internal')));
  await startPurchase();
  await screen.findByText(/^Your purchase went through/);
  expect(billing.acknowledgePurchase).not.toHaveBeenCalled();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again', disabled: false }));
  await screen.findByText('Welcome to VIP');
  expect(billing.purchase).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});

test('explains a subscription that is bound to another member', async () => {
  const { verifyPurchase, startPurchase } = setUpStore();
  verifyPurchase.mockImplementation(() => Promise.reject(createRefusalResponse('receipt_in_use')));
  await startPurchase();
  expect(await screen.findByText(/belongs to another Mimoza account/)).toBeOnTheScreen();
});

test.each(['app', 'server'])('offers no purchase when the %s has no Billing provider', async (side) => {
  const { backend, billing } = setUpStore();
  const capabilities = { hasPayments: true, hasPush: false, hasBilling: side !== 'server' };
  backend.mockCallable(getCapabilitiesContract, () => capabilities);
  await renderApp(backend, { billing: side === 'app' ? null : billing });
  act(() => openScreen('VipUpgrade'));

  expect(await screen.findByText('Not available yet')).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe')).toBeNull();
});
