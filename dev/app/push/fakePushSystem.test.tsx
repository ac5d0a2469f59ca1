import { act, render } from '@testing-library/react-native';

import { notificationsModule } from '@test/native/notifications';

import { FakePushHost, fakePushService } from './fakePushSystem';
import { subscribeToPushes } from './subscribeToPushes';

jest.mock('./subscribeToPushes', () => ({ subscribeToPushes: jest.fn() }));

test('on a phone, a send to the fake token becomes a local notification', async () => {
  const { token } = await fakePushService.register();
  render(<FakePushHost />);
  const [subscribedToken, receivePush] = jest.mocked(subscribeToPushes).mock.calls[0];
  const payload = { title: 'Elif', body: 'On my way', data: { conversationId: 'table' } };
  await act(() => receivePush({ id: 'send-1', payload } as never, false));

  expect(subscribedToken).toBe(token);
  expect(notificationsModule.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(notificationsModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'send-1', content: payload }),
  );
});
