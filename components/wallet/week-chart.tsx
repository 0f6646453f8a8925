import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { formatRupees, PAISE_PER_RUPEE } from '@/domain/money';
import { getIndiaDate, getWeekDates, MINUTE_MS } from '@/domain/time';
import { getEarningsPaise, type Wallet } from '@/domain/wallet';
import { useNow } from '@/hooks/use-now';
import { createThemedStyles, SPACING } from '@/lib/theme';

const MAX_BAR_HEIGHT = 100;

export function WeekChart({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const days = getWeekDates(now).map((date) => ({
    date,
    paise: getEarningsPaise(wallet, date),
    isToday: date === getIndiaDate(now),
  }));
  const totalPaise = days.reduce((sum, { paise }) => sum + paise, 0);
  const maxPaise = Math.max(1, ...days.map(({ paise }) => paise));

  return (
    <Card>
      <Column>
        <Caption>{t('wallet.thisWeek')}</Caption>
        <Text variant="total">{formatRupees(totalPaise)}</Text>
      </Column>
      <View style={styles.chart}>
        {days.map(({ date, paise, isToday }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatWeekday(date)}: ${formatRupees(paise)}`}
            style={styles.day}
          >
            {paise > 0 && (
              <Caption numberOfLines={1} adjustsFontSizeToFit>
                {String(Math.round(paise / PAISE_PER_RUPEE))}
              </Caption>
            )}
            <View
              style={[
                styles.bar,
                paise > 0 && styles.filledBar,
                { height: (paise / maxPaise) * MAX_BAR_HEIGHT },
              ]}
            />
            <Caption
              color={isToday ? 'brand' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {isToday ? t('wallet.today') : formatWeekday(date)}
            </Caption>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: SPACING.tight },
  bar: { width: 24, minHeight: 4, borderRadius: 6, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.primary },
}));
