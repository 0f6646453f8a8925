import { useEffect, useEffectEvent } from 'react';

import { useLanguage } from '@/context/language';
import { useWorker } from '@/context/worker-session';

import { useUpdateWorker } from './use-update-worker';

/** Saves this phone's chosen language to the profile. A phone with no choice adopts the profile's. */
export function useLanguageSync(): void {
  const worker = useWorker();
  const { language, isChosen, chooseLanguage } = useLanguage();
  const updateWorker = useUpdateWorker();

  // A change of the profile does not run this: two phones would overwrite each other without end.
  const syncLanguage = useEffectEvent(() => {
    if (language === worker.language) return;
    if (isChosen) updateWorker.mutate({ language });
    else chooseLanguage(worker.language);
  });
  useEffect(() => syncLanguage(), [language]);
}
