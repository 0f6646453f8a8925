import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsConnected } from '@/context/network';
import { createThemedStyles, SPACING } from '@/lib/theme';

import { IconLabel } from './icon-label';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsConnected()) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <IconLabel icon="offline" label={t('common.noNetwork')} color="surface" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    backgroundColor: colors.text,
  },
}));
