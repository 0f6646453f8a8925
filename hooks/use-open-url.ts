import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/services';
import { useToast } from '@/context/toast';
import { addCountryCode } from '@/domain/parsers';

/** Returns a function that opens a URL in another app, and tells the user when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  return (url) => void links.openUrl(url).catch(() => showToast(t('common.linkFailed')));
}

/** Returns a function that opens the dialer with a ten-digit mobile number. */
export function useDialPhone(): (phone: string) => void {
  const openUrl = useOpenUrl();
  return (phone) => openUrl(`tel:${addCountryCode(phone)}`);
}
