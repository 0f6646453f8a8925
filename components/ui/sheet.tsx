import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '@/lib/theme';

import { IconButton } from './icon-button';
import { Column } from './layout';
import { ModalHost } from './modal-host';
import { ErrorNotice } from './notice';
import { Text } from './text';

type Props = {
  title: string;
  description?: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** The failure of the footer's action. */
  error?: Error | null;
  /** Stops the backdrop and the Android back button from discarding the input. */
  hasInput?: boolean;
  onClose(): void;
};

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  description,
  children,
  footer,
  error,
  hasInput,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ModalHost onBackPress={hasInput ? Keyboard.dismiss : onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.gutter }]}
      >
        <Pressable
          aria-hidden
          disabled={hasInput}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sheet }]}>
          <View style={styles.header}>
            <Column grows>
              <Text role="heading" variant="appBar">
                {title}
              </Text>
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {!!description && <Text color="secondaryText">{description}</Text>}
            {children}
          </ScrollView>
          {Boolean(footer) && (
            <View style={styles.footer}>
              <ErrorNotice error={error} />
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </ModalHost>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.cards,
    paddingLeft: SPACING.sheet,
    paddingRight: SPACING.inline,
  },
  content: { gap: SPACING.gutter, paddingHorizontal: SPACING.sheet },
  footer: { gap: SPACING.inline, paddingHorizontal: SPACING.sheet, paddingTop: SPACING.gutter },
}));
