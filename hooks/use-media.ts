import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { callFunction } from '@/lib/api/callables';

import type { QueryState } from './query-state';

export interface PhotoUpload {
  /** The local image of the latest attempt. */
  uri: string | undefined;
  /** Null unless an upload is running. */
  stage: 'compressing' | 'uploading' | null;
  error: Error | null;
  uploadPhoto(uri: string): void;
}

export function useMediaUrl(key: string): QueryState<string> {
  const { functions } = useServices().firebase;
  return useQuery({
    queryKey: ['mediaUrl', key],
    queryFn: async () => (await callFunction(functions, 'getMediaUrl', { key })).url,
    staleTime: Infinity,
    // A `data:` URL holds the whole image.
    gcTime: 0,
  });
}

/** Calls `onKeyChange` with null when an upload starts, and with its media key when it succeeds. */
export function usePhotoUpload(onKeyChange: (key: string | null) => unknown): PhotoUpload {
  const { firebase, photos } = useServices();
  const [stage, setStage] = useState<PhotoUpload['stage']>('compressing');
  const upload = useMutation({
    async mutationFn(uri: string) {
      onKeyChange(null);
      setStage('compressing');
      const base64 = await photos.compressPhoto(uri);
      setStage('uploading');
      onKeyChange((await callFunction(firebase.functions, 'uploadMedia', { base64 })).key);
    },
  });
  return {
    uri: upload.variables,
    stage: upload.isPending ? stage : null,
    error: upload.error,
    uploadPhoto: upload.mutate,
  };
}
