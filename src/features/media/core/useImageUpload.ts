import { useEffect, useRef, useState } from 'react';

import { useMutation, type Mutation } from '@/hooks/useMutation';
import { runInBackground } from '@/lib/logging';
import { getServices } from '@/lib/services';
import type { PickedImage } from '@/lib/services/mediaStore';
import { discardPickedImage } from '@/platform/imageFiles';
import type { UploadPurpose } from '@domain/media/media';

import { prepareImage, selectAsset } from '../services/pickImage';

export type FieldPurpose = Exclude<UploadPurpose, 'chat'>;

/** The field's value until an upload succeeds. It fails `mediaUrlSchema`, so the form cannot be saved without the image. */
const PENDING_VALUE = 'pending-upload';

interface ImageUpload extends Pick<Mutation, 'isDisabled' | 'errorMessage'> {
  status: 'idle' | 'uploading' | 'failed';
  previewUrl: string | null;
  /** Retries a failed upload, and otherwise opens the picker. */
  startUpload: () => void;
  removeImage: () => void;
}

export function useImageUpload(
  purpose: FieldPurpose,
  value: string | null,
  setValue: (value: string | null) => void,
): ImageUpload {
  const [pendingImage, setPendingImage] = useState<PickedImage | null>(null);
  const [isErrorDismissed, setIsErrorDismissed] = useState(false);
  const uploadedUrlRef = useRef<string | null>(null);
  useEffect(
    () => (pendingImage === null ? undefined : () => discardPickedImage(pendingImage)),
    [pendingImage],
  );

  function removePreviousUpload(): void {
    const url = uploadedUrlRef.current;
    uploadedUrlRef.current = null;
    if (url !== null) runInBackground(`Removing ${url}`, getServices().mediaStore.remove(url));
  }

  async function chooseImage(): Promise<PickedImage | null> {
    const asset = await selectAsset(purpose);
    if (asset === null) return null;
    setValue(PENDING_VALUE);
    return prepareImage(asset, purpose).catch((error: unknown) => {
      setValue(value);
      throw error;
    });
  }

  const { runMutation, isPending, isDisabled, errorMessage } = useMutation(
    async () => {
      setIsErrorDismissed(false);
      const image = pendingImage ?? (await chooseImage());
      if (image === null) return;
      removePreviousUpload();
      setPendingImage(image);
      uploadedUrlRef.current = await getServices().mediaStore.upload(image, `${purpose}s`);
      setValue(uploadedUrlRef.current);
      setPendingImage(null);
    },
    { errorDisplay: 'inline' },
  );

  const isIncomplete = value === PENDING_VALUE;
  return {
    status: isIncomplete ? (isPending ? 'uploading' : 'failed') : 'idle',
    previewUrl: isIncomplete ? (pendingImage?.uri ?? null) : value,
    isDisabled,
    errorMessage: isErrorDismissed ? null : errorMessage,
    startUpload: runMutation,
    removeImage() {
      removePreviousUpload();
      setPendingImage(null);
      setIsErrorDismissed(true);
      setValue(null);
    },
  };
}
