import { buildActiveProfilesQuery } from '@domain/members/queries';
import { HOUR_MS, MINUTE_MS } from '@domain/time/durations';
import { FakeBackend } from '@test/native/FakeBackend';

import { addStallRecovery } from './stallRecovery';

jest.useFakeTimers();

const observer = { onSnapshot: jest.fn(), onError: jest.fn() };

function createStalledBackend() {
  const server = new FakeBackend();
  server.setReachable(false);
  return { server, backend: addStallRecovery(server) };
}

test('resets the connection once when listeners get only cached snapshots for 10 s', async () => {
  const { server, backend } = createStalledBackend();
  backend.subscribeToDocument('events/gala', observer);
  backend.subscribeToQuery(buildActiveProfilesQuery(), observer);

  await jest.advanceTimersByTimeAsync(9999);
  expect(observer.onSnapshot).toHaveBeenCalledWith([], true);
  expect(server.resetConnection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.resetConnection).toHaveBeenCalledTimes(1);
});

test('does not reset for a listener that is answered, refused or removed', async () => {
  const { server, backend } = createStalledBackend();
  const subscribeToDocument = jest.spyOn(server, 'subscribeToDocument');
  const error = new Error('permission-denied');
  subscribeToDocument.mockImplementationOnce((_path, { onError }) => {
    onError(error);
    return () => undefined;
  });
  backend.subscribeToDocument('events/refused', observer);
  backend.subscribeToDocument('events/removed', observer)();
  backend.subscribeToDocument('events/answered', observer);
  server.setReachable(true);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(observer.onError).toHaveBeenCalledWith(error);
  expect(server.resetConnection).not.toHaveBeenCalled();
});

test('recovers from a later stall after the device clock was set back', async () => {
  const { server, backend } = createStalledBackend();
  backend.subscribeToDocument('events/gala', observer);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  jest.setSystemTime(Date.now() - HOUR_MS);
  backend.subscribeToDocument('events/yoga', observer);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.resetConnection).toHaveBeenCalledTimes(2);
});
