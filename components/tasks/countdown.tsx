import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/icon-label';
import { useFormatters } from '@/context/language';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useClockOffsetMs } from '@/hooks/use-clock-offset';
import { useNow } from '@/hooks/use-now';

const URGENT_THRESHOLD_MS = 5 * MINUTE_MS;

/** Owns its timer, so that a tick does not render the enclosing card. */
export function Countdown({ expiresAt }: { expiresAt: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const serverNowMs = useNow(SECOND_MS).getTime() + useClockOffsetMs();
  const remainingMs = Math.max(0, expiresAt.getTime() - serverNowMs);
  return (
    <IconLabel
      icon="pending"
      label={t('task.timeLeft', { time: formatCountdown(remainingMs) })}
      color={remainingMs < URGENT_THRESHOLD_MS ? 'danger' : 'secondaryText'}
    />
  );
}
