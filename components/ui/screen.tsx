import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/lib/theme';

import { AppBar } from './app-bar';
import { ErrorNotice } from './notice';
import { OfflineBanner } from './offline-banner';

type FrameProps = {
  title?: string;
  /** Replaces the app bar. */
  header?: ReactNode;
  /** A tab has no back arrow, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
};

type ScreenProps = FrameProps & {
  /** The screen's actions. They stay above the keyboard. */
  footer?: ReactNode;
  /** The failure of the footer's action. */
  error?: Error | null;
};

// The space under the caret for the rest of the input and its error text.
const FOCUSED_FIELD_MARGIN = 64;

/** A screen whose child is a list that scrolls by itself. */
export function ScreenFrame({ title = '', header, isTab, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: isTab ? 0 : insets.bottom }]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {header ?? <AppBar title={title} hasBack={!isTab} />}
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}

export function Screen({ footer, error, children, ...frameProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer || error);

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        // The footer's background extends over the bottom inset, which the open keyboard covers.
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom, marginBottom: -insets.bottom }]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ErrorNotice error={error} />
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, gap: SPACING.sections, padding: SPACING.gutter },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: {
    gap: SPACING.inline,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.cards,
  },
}));
