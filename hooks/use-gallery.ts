import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/services';
import type { IdPhotoField } from '@/domain/verification';

import type { VerificationDraftStore } from './use-verification-draft';

interface Gallery {
  error: Error | null;
  openGallery(): void;
}

/** Picks an image for `field`, and recovers one that was picked while the app was terminated. */
export function useGallery(
  draftStore: VerificationDraftStore,
  field: IdPhotoField,
  onImage: (uri: string) => void,
): Gallery {
  const { imagePicker } = useServices();
  const { mutate, error } = useMutation({
    async mutationFn(source: 'pickImage' | 'getPendingImage') {
      await draftStore.updateState({ pickingField: field });
      const uri = await imagePicker[source]();
      if (uri !== null) onImage(uri);
    },
    onSettled: () => draftStore.updateState({ pickingField: null }),
  });

  useEffect(() => {
    if (draftStore.getState().pickingField === field) mutate('getPendingImage');
  }, [draftStore, field, mutate]);

  return { error, openGallery: () => mutate('pickImage') };
}
