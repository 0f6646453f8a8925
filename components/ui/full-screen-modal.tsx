import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/lib/theme';

import { ContentBar } from './app-bar';
import { IconButton } from './icon-button';
import { Column } from './layout';
import { ModalHost } from './modal-host';
import { Text } from './text';

type Props = { title: string; children: ReactNode; footer: ReactNode; onClose(): void };

/** A modal for the camera or an image, which is open while it is mounted. */
export function FullScreenModal({ title, children, footer, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalHost onBackPress={onClose}>
      <View style={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ContentBar>
          <Column grows>
            <Text role="heading" variant="appBar">
              {title}
            </Text>
          </Column>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </ContentBar>
        <View style={styles.content}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
    </ModalHost>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.fill },
  footer: { gap: SPACING.inline, padding: SPACING.gutter },
}));
