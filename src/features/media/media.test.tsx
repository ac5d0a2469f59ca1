import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { clearMediaCache } from '@/hooks/useMediaSource';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { pickedImageSchema } from '@/lib/services/mediaStore';
import { signOut } from '@/lib/session/sessionActions';
import { useSessionStore } from '@/lib/session/sessionStore';
import { isSystemPromptActive } from '@/lib/systemPrompt';
import { discardPickedImage } from '@/platform/imageFiles';
import { buildEvent, buildMember } from '@dev/seed/factories';
import { eventCollection } from '@domain/events/event';
import { mediaUrlSchema } from '@domain/fields';
import { removeMediaContract, uploadMediaContract } from '@domain/media/contracts';
import { setNetworkConnected } from '@test/native/device';
import { createFirebaseError } from '@test/native/FakeBackend';
import { createBackend, renderApp, restartApp, TEST_SETTINGS } from '@test/native/renderApp';

import { FormImageField, ImageViewer, pickImage } from '.';

const mockOriginal = { width: 4000, height: 3000, bytesPerPixel: 0.001 };

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const createContext = ({ width, height }) => ({
    resize: createContext,
    release: jest.fn(),
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async () => ({
        width,
        height,
        base64: '/9j/'.repeat(Math.ceil((width * height * mockOriginal.bytesPerPixel) / 3)),
      }),
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => createContext(mockOriginal) },
  };
});

beforeEach(() => {
  Object.assign(mockOriginal, { width: 4000, height: 3000, bytesPerPixel: 0.001 });
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] } as never);
  clearMediaCache();
});

const listShownUris = () =>
  screen.UNSAFE_queryAllByProps({ cachePolicy: 'memory' }).flatMap(({ props }) => props.source.uri ?? []);

describe('pickImage', () => {
  test.each([
    ['chat', {}, [1600, 1200]],
    ['photo', { width: 3000, height: 4000 }, [384, 512]],
    ['cover', { width: 300, height: 200 }, [300, 200]],
    ['chat', { width: 20_000, height: 2 }, [1600, 1]],
    ['chat', { bytesPerPixel: 1 }, [800, 600]],
  ] as const)('resizes a %s image with %j to %j', async (purpose, original, [width, height]) => {
    Object.assign(mockOriginal, original);
    const image = await pickImage(purpose);
    expect(image).toMatchObject({ width, height });
    expect(new File(image.uri).size).toBeLessThanOrEqual(700_000);
  });

  test('refuses an image that stays above the limit', async () => {
    mockOriginal.bytesPerPixel = 2;
    await expect(pickImage('chat')).rejects.toMatchObject({ reason: 'image_too_large' });
  });

  test('marks the picker as a system prompt, and resolves to null on cancel', async () => {
    let wasPromptActive = false;
    jest.mocked(launchImageLibraryAsync).mockImplementation(async () => {
      wasPromptActive = isSystemPromptActive();
      return { canceled: true, assets: null };
    });
    expect(await pickImage('chat')).toBeNull();
    expect(wasPromptActive).toBe(true);
  });

  test('keeps the image in the document directory until it is discarded', async () => {
    const image = pickedImageSchema.parse(JSON.parse(JSON.stringify(await pickImage('chat'))));
    expect(image.uri).toContain(Paths.document.uri);
    expect(new File(image.uri).exists).toBe(true);
    discardPickedImage(image);
    discardPickedImage(image);
    expect(new File(image.uri).exists).toBe(false);
  });
});

test('an image is downloaded once with her token, shown offline after a restart, and erased at sign-out', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');
  const member = buildMember();
  const backend = createBackend(member);
  backend.setDocuments(
    eventCollection,
    [1, 2].map(() => buildEvent({ coverUrl: 'media://cover' })),
  );
  await renderApp(backend);
  await waitFor(() => expect(listShownUris()).toHaveLength(2));

  act(() => backend.setReachable(false));
  await restartApp(backend);
  await waitFor(() => expect(listShownUris()).toHaveLength(2));
  expect(downloadFile.mock.calls).toMatchObject([
    [
      `${TEST_SETTINGS.functionsOrigin}/serveMedia?id=cover`,
      {},
      { headers: { Authorization: `Bearer id-token-${member.id}` } },
    ],
  ]);

  await act(signOut);
  expect(new Directory(Paths.cache, 'media').exists).toBe(false);
});

test('a failed download is retried when the connection returns', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('UnableToDownload'));
  await renderApp(createBackend(buildMember({ photoUrl: 'media://photo' })));
  await waitFor(() => expect(warn).toHaveBeenCalled());
  expect(listShownUris()).toEqual([]);

  await setNetworkConnected(false);
  await setNetworkConnected(true);
  await waitFor(() => expect(listShownUris()).toEqual([expect.stringMatching(/photo$/)]));
  warn.mockRestore();
});

const logoFormSchema = z.object({ logoUrl: mediaUrlSchema.nullable() });

function LogoForm({ onSave }) {
  const form = useZodForm(logoFormSchema, { logoUrl: null });
  return (
    <>
      <FormImageField control={form.control} name="logoUrl" label="Logo" purpose="logo" />
      <Button label="Save" onPress={useFormSubmit(form, onSave).runMutation} />
    </>
  );
}

test('a form cannot be saved while its image is uploading or has failed, and can after a retry', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const pressButton = (name: string) =>
    act(async () => fireEvent.press(screen.getByRole('button', { name })));
  const backend = createBackend(buildMember());
  let failUpload;
  const uploadMedia = backend.mockCallable(uploadMediaContract, () => ({ url: 'media://logo' }));
  uploadMedia.mockReturnValueOnce(new Promise((_resolve, reject) => (failUpload = reject)));
  const removeMedia = backend.mockCallable(removeMediaContract);
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');
  const onSave = jest.fn();
  await renderApp(backend);
  render(<LogoForm onSave={onSave} />);

  await pressButton('Add a logo');
  await screen.findByText('Uploading…');
  await pressButton('Save');
  expect(await screen.findByText(/hasn’t uploaded yet/)).toBeOnTheScreen();

  await act(async () => failUpload(createFirebaseError('functions/internal')));
  expect(await screen.findByText(/couldn’t reach Mimoza/)).toBeOnTheScreen();
  await pressButton('Save');
  expect(onSave).not.toHaveBeenCalled();

  await pressButton('Try again');
  await screen.findByText('Change');
  await pressButton('Save');
  expect(onSave).toHaveBeenLastCalledWith({ logoUrl: 'media://logo' });
  expect(uploadMedia.mock.calls[1]).toEqual(uploadMedia.mock.calls[0]);
  expect(listShownUris()).toEqual([expect.stringMatching(/logo$/)]);
  expect(downloadFile).not.toHaveBeenCalled();

  await pressButton('Remove logo');
  await pressButton('Save');
  expect(onSave).toHaveBeenLastCalledWith({ logoUrl: null });
  expect(removeMedia).toHaveBeenCalledWith({ url: 'media://logo' });
  warn.mockRestore();
});

test('the viewer is hidden while the app is locked', async () => {
  const onClose = jest.fn();
  await renderApp(createBackend(buildMember()));
  render(<ImageViewer url="media://photo" onClose={onClose} />, { wrapper: SafeAreaProvider });
  await waitFor(() => expect(listShownUris()).toHaveLength(1));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalled();

  act(() => useSessionStore.setState({ isLocked: true }));
  expect(listShownUris()).toEqual([]);
});
