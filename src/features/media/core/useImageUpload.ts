import { useEffect, useRef, useState } from 'react';

import { useMutation, type Mutation } from '@/hooks/useMutation';
import { runInBackground } from '@/lib/logging';
import { getServices } from '@/lib/services';
import type { PickedImage } from '@/lib/services/mediaStore';
import { discardPickedImage } from '@/platform/imageFiles';
import type { UploadPurpose } from '@domain/media/media';

import { pickImage } from '../services/pickImage';

export type FieldPurpose = Exclude<UploadPurpose, 'chat'>;

/** The field's value until an upload succeeds. It fails `mediaUrlSchema`, so the form cannot be saved without the image. */
export const PENDING_UPLOAD_VALUE = 'pending-upload';

interface ImageUpload extends Omit<Mutation, 'runMutation'> {
  /** The image that is being uploaded, or whose upload failed. */
  pendingImage: PickedImage | null;
  chooseImage: () => void;
  retryUpload: () => void;
  removeImage: () => void;
}

export function useImageUpload(purpose: FieldPurpose, setValue: (value: string | null) => void): ImageUpload {
  const [pendingImage, setPendingImage] = useState<PickedImage | null>(null);
  const uploadedUrlRef = useRef<string | null>(null);
  useEffect(
    () => (pendingImage === null ? undefined : () => discardPickedImage(pendingImage)),
    [pendingImage],
  );

  function replaceImage(image: PickedImage | null): void {
    const replacedUrl = uploadedUrlRef.current;
    uploadedUrlRef.current = null;
    if (replacedUrl !== null)
      runInBackground(`Removing ${replacedUrl}`, getServices().mediaStore.remove(replacedUrl));
    setPendingImage(image);
    setValue(image && PENDING_UPLOAD_VALUE);
  }

  const { runMutation, ...mutationState } = useMutation(
    async (retriedImage: PickedImage | null) => {
      const image = retriedImage ?? (await pickImage(purpose));
      if (image === null) return;
      replaceImage(image);
      const url = await getServices().mediaStore.upload(image, `${purpose}s`);
      uploadedUrlRef.current = url;
      setValue(url);
      setPendingImage(null);
    },
    { errorDisplay: 'inline' },
  );

  return {
    ...mutationState,
    pendingImage,
    chooseImage: () => runMutation(null),
    retryUpload: () => runMutation(pendingImage),
    removeImage: () => replaceImage(null),
  };
}
