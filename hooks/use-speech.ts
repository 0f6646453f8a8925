import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/context/language';
import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';

interface Speech {
  isSpeaking: boolean;
  toggleSpeech(): void;
}

/** Reads `text` aloud on request, and stops when the component unmounts. */
export function useSpeech(text: string): Speech {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { language } = useLanguage();
  const showToast = useToast();
  const playback = useMutation({
    mutationFn: () => speech.speakText(text, language),
    onError: () => showToast(t('task.speechFailed')),
  });
  useEffect(() => () => void speech.stopSpeaking(), [speech]);

  return {
    isSpeaking: playback.isPending,
    toggleSpeech: () => (playback.isPending ? void speech.stopSpeaking() : playback.mutate()),
  };
}
