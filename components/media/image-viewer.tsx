import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { FullScreenModal } from '@/components/ui/full-screen-modal';
import { Row } from '@/components/ui/layout';

type Props = { uri: string; title: string; onClose(): void };

const MAX_SCALE = 6;
const BUTTON_ZOOM_FACTOR = 1.6;

export function ImageViewer({ uri, title, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveViewport(zoomFactor: number, deltaX: number, deltaY: number): void {
    'worklet';
    const previous = viewport.get();
    const scale = clamp(previous.scale * zoomFactor, 1, MAX_SCALE);
    const overflow = (scale - 1) / 2;
    viewport.set({
      scale,
      x: clamp(previous.x + deltaX, -overflow * width, overflow * width),
      y: clamp(previous.y + deltaY, -overflow * height, overflow * height),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => moveViewport(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveViewport(1, changeX, changeY)),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <FullScreenModal
      title={title}
      onClose={onClose}
      footer={
        <Row wraps>
          <Button
            grows
            variant="secondary"
            icon="zoomOut"
            label={t('camera.zoomOut')}
            onPress={() => moveViewport(1 / BUTTON_ZOOM_FACTOR, 0, 0)}
          />
          <Button
            grows
            variant="secondary"
            icon="zoomIn"
            label={t('camera.zoomIn')}
            onPress={() => moveViewport(BUTTON_ZOOM_FACTOR, 0, 0)}
          />
        </Row>
      }
    >
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
            <Image
              source={{ uri }}
              alt={title}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}
