import { impactAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsConnected } from '@/context/network';
import { useWorker } from '@/context/worker-session';
import { getWorkError, isIdleOffline } from '@/domain/worker';
import { canReadLocation, useLocationAccess } from '@/hooks/use-location-access';
import { usePeriodicLocation } from '@/hooks/use-location-tracking';
import { useSetOnline } from '@/hooks/use-set-online';
import { createThemedStyles, RADIUS, SPACING } from '@/lib/theme';

import { AccountNotice } from './account-notice';
import { LocationNotice } from './location-notice';

/** The online toggle, and below it whatever prevents the worker from receiving tasks. */
export function OnlineCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const worker = useWorker();
  const isConnected = useIsConnected();
  const locationAccess = useLocationAccess();
  const trackingError = usePeriodicLocation();
  const setOnline = useSetOnline();

  const { online } = worker;
  const canWork = getWorkError(worker) === null;
  const canToggle = isConnected && (online || (canWork && canReadLocation(locationAccess)));
  const onlineHint = worker.pushToken === null ? t('home.keepAppOpen') : t('home.onlineHint');

  function toggleOnline(): void {
    void impactAsync();
    setOnline.mutate(!online);
  }

  return (
    <>
      <Touchable
        role="switch"
        aria-label={t('home.toggle')}
        aria-checked={online}
        aria-busy={setOnline.isPending}
        disabled={!canToggle || setOnline.isPending}
        onPress={toggleOnline}
        style={styles.card}
      >
        <Column grows>
          <Text variant="title" color={online ? 'success' : 'text'}>
            {online ? t('home.online') : t('home.offline')}
          </Text>
          {canWork && <Caption>{online ? onlineHint : t('home.offlineHint')}</Caption>}
        </Column>
        {setOnline.isPending && <ActivityIndicator />}
        <View
          style={[styles.track, online && styles.onlineTrack, !canToggle && styles.disabledTrack]}
        >
          <View style={styles.thumb} />
        </View>
      </Touchable>
      {canWork ? <LocationNotice /> : <AccountNotice />}
      {canWork && isIdleOffline(worker) && <Notice tone="info" text={t('home.idleOffline')} />}
      <ErrorNotice error={setOnline.error ?? trackingError} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cards,
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  track: { width: 56, padding: 3, borderRadius: RADIUS.full, backgroundColor: colors.inactive },
  onlineTrack: { alignItems: 'flex-end', backgroundColor: colors.success },
  disabledTrack: { opacity: 0.35 },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.full, backgroundColor: colors.surface },
}));
