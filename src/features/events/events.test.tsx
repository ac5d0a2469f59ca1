import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openScreen } from '@/lib/routes/navigation';
import { buildEvent, buildMember } from '@dev/seed/factories';
import { saveEventContract } from '@domain/events/contracts';
import { eventCollection } from '@domain/events/event';
import { setNetworkConnected } from '@test/native/device';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

test('lists upcoming events, and skips a malformed document', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const backend = createBackend(buildMember());
  const malformedEvent = { ...buildEvent(), title: 42 as unknown as string };
  backend.setDocuments(eventCollection, [buildEvent({ title: 'Supper Club' }), malformedEvent]);
  await renderApp(backend);

  fireEvent.press(await screen.findByText('Supper Club'));

  expect(await screen.findByText('Sahil Yolu 12, Beşiktaş, İstanbul')).toBeOnTheScreen();
  expect(warn).toHaveBeenCalledWith(`Parsing events/${malformedEvent.id} failed.`, expect.anything());
  warn.mockRestore();
});

test('shows the cached list and the Offline banner after an offline launch', async () => {
  const backend = createBackend(buildMember());
  backend.setDocuments(eventCollection, [buildEvent({ title: 'Supper Club' })]);
  await renderApp(backend);
  await screen.findByText('Supper Club');

  act(() => backend.setReachable(false));
  await setNetworkConnected(false);
  await restartApp(backend);

  expect(await screen.findByText('Supper Club')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

async function openDraftForm() {
  const backend = createBackend(buildMember({ role: 'admin' }));
  const draft = buildEvent({
    title: 'Spring Gala',
    status: 'draft',
    timeZone: 'Europe/London',
    startsAt: new Date('2037-01-10T19:00:00Z'),
  });
  backend.setDocuments(eventCollection, [draft]);
  const saveEvent = backend.mockCallable(saveEventContract, () => ({ eventId: draft.id }));
  await renderApp(backend);
  await screen.findByText('No upcoming events.');
  act(() => openScreen('AdminEvents'));
  await screen.findByText('Nothing planned yet');
  fireEvent.press(screen.getByText('Drafts'));
  fireEvent.press(await screen.findByText(draft.title));
  await screen.findByText('Edit event');
  return { backend, draft, saveEvent };
}

/** `selection` is the wall-clock value as UTC, which is the picker's zone. */
async function pickDateTime(label: RegExp, selection: string) {
  const input = screen.getByLabelText(label);
  if (Platform.OS === 'android') fireEvent.press(input);
  const picker =
    Platform.OS === 'android' ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0] : input.props;
  expect(picker.timeZoneName).toBe('UTC');
  await act(async () => picker.onValueChange({}, new Date(selection)));
}

test('the pickers take the venue’s time, and a new start keeps the duration', async () => {
  const { draft, saveEvent } = await openDraftForm();
  await pickDateTime(/^Ends.*time/, '2037-01-10T23:30:00Z');
  await pickDateTime(/^Starts.*date/, '2037-04-10T00:00:00Z');
  await pickDateTime(/^Starts.*time/, '2037-04-10T21:00:00Z');
  fireEvent.changeText(screen.getByLabelText('Price'), '8,50');
  fireEvent.press(screen.getByText('Publish'));

  await screen.findByText('Event published');
  expect(saveEvent.mock.calls).toMatchObject([
    [
      {
        eventId: draft.id,
        status: 'published',
        priceMinor: 850,
        startsAt: '2037-04-10T20:00:00.000Z',
        endsAt: '2037-04-11T00:30:00.000Z',
      },
    ],
  ]);
});

test('the form follows another admin’s new schedule without moving the end twice', async () => {
  const { backend, draft, saveEvent } = await openDraftForm();
  const [startsAt, endsAt] = ['2037-02-01T10:00:00.000Z', '2037-02-01T11:00:00.000Z'];
  await act(async () =>
    backend.setDocuments(eventCollection, [
      { ...draft, startsAt: new Date(startsAt), endsAt: new Date(endsAt) },
    ]),
  );
  fireEvent.press(screen.getByText('Save draft'));

  await screen.findByText('Saved to Drafts');
  expect(saveEvent.mock.calls).toMatchObject([[{ status: 'draft', startsAt, endsAt }]]);
});

test('an end before the start is refused beside its field', async () => {
  const { saveEvent } = await openDraftForm();
  await pickDateTime(/^Ends.*time/, '2037-01-10T18:00:00Z');
  fireEvent.press(screen.getByText('Publish'));

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  expect(saveEvent).not.toHaveBeenCalled();
});
