import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/languages';
import { MAX_PHOTO_BYTES, MAX_UPLOADS_PER_DAY } from '@/domain/media';
import { formatRupees } from '@/domain/money';
import { MAX_OTPS_PER_PHONE_PER_HOUR } from '@/domain/otp';
import {
  MAX_EST_MINUTES,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '@/domain/parsers';
import { MAX_TASK_PAY_PAISE, MIN_TASK_PAY_PAISE } from '@/domain/task';
import { MAX_STEP_COUNT } from '@/domain/task-steps';
import { MAX_ADJUSTMENT_PAISE } from '@/domain/wallet';
import { MAX_WITHDRAWAL_PAISE, MIN_WITHDRAWAL_PAISE } from '@/domain/withdrawal';
import { en } from '@/locales/en';
import { hi } from '@/locales/hi';
import { hinglish } from '@/locales/hinglish';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Variables that any text can use, so that a message always names the enforced limit. */
const LIMITS = {
  minWithdrawal: formatRupees(MIN_WITHDRAWAL_PAISE),
  maxWithdrawal: formatRupees(MAX_WITHDRAWAL_PAISE),
  maxAdjustment: formatRupees(MAX_ADJUSTMENT_PAISE),
  minPay: formatRupees(MIN_TASK_PAY_PAISE),
  maxPay: formatRupees(MAX_TASK_PAY_PAISE),
  maxMinutes: MAX_EST_MINUTES,
  maxSteps: MAX_STEP_COUNT,
  maxNameLength: MAX_NAME_LENGTH,
  maxTextLength: MAX_SHORT_TEXT_LENGTH,
  maxMessageLength: MAX_MESSAGE_LENGTH,
  maxOtps: MAX_OTPS_PER_PHONE_PER_HOUR,
  maxUploads: MAX_UPLOADS_PER_DAY,
  maxPhotoKb: MAX_PHOTO_BYTES / 1000,
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {
      en: { translation: en },
      hi: { translation: hi },
      hinglish: { translation: hinglish },
    },
    initAsync: false,
    interpolation: { escapeValue: false, defaultVariables: LIMITS },
  });
  return i18n;
}
