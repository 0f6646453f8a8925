import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext } from '@/context/toast';
import { APP_BAR_HEIGHT, createThemedStyles, RADIUS, SPACING } from '@/lib/theme';

import { Text } from './text';

const TOAST_DURATION_MS = 3000;

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that a repeated message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={(message) => setToast({ message })}>
      {children}
      {toast && (
        <View
          role="status"
          style={[styles.toast, { top: insets.top + APP_BAR_HEIGHT + SPACING.inline }]}
        >
          <Text variant="label" color="surface" align="center">
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    padding: SPACING.cards,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
