import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { OTP_RESEND_INTERVAL_MS } from '@/domain/otp';
import { SECOND_MS } from '@/domain/time';
import { useNow } from '@/hooks/use-now';

type Props = { sentAtMs: number; isLoading: boolean; onPress(): void };

export function ResendButton({ sentAtMs, isLoading, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = Math.max(0, useNow(SECOND_MS).getTime() - sentAtMs);
  const seconds = Math.ceil((OTP_RESEND_INTERVAL_MS - elapsedMs) / SECOND_MS);
  return (
    <Button
      variant="plain"
      label={seconds > 0 ? t('otp.resendIn', { seconds }) : t('otp.resend')}
      isDisabled={seconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
