import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMediaUrl } from '@/hooks/use-media';
import { createThemedStyles, RADIUS } from '@/lib/theme';

import { ImageViewer } from './image-viewer';

type Props = { label: string; height?: number };

const DEFAULT_HEIGHT = 180;

/** An image that opens the zoomable viewer. It is never written to the image cache on disk. */
export function Photo({ uri, label, height = DEFAULT_HEIGHT }: Props & { uri: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('camera.enlarge', { label })}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { height }]}
      >
        <Image
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer uri={uri} title={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

export function StoredPhoto({
  mediaKey,
  label,
  height = DEFAULT_HEIGHT,
}: Props & { mediaKey: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, error, refetch } = useMediaUrl(mediaKey);
  if (uri) return <Photo uri={uri} label={label} height={height} />;

  return (
    <View style={[styles.frame, { minHeight: height }]}>
      {error ? (
        <>
          <Caption align="center">{t('camera.loadFailed')}</Caption>
          <Button variant="plain" label={t('common.retry')} onPress={refetch} />
        </>
      ) : (
        <ActivityIndicator aria-busy aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    backgroundColor: colors.fill,
  },
}));
