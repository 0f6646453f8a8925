import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '@/lib/errors';
import { RADIUS, SPACING, type Tone, useColors } from '@/lib/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import type { IconName } from './icons';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
};

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  brand: 'info',
  info: 'info',
  success: 'success',
  warning: 'warning',
  danger: 'error',
};

export function Notice({ tone, icon, title, text, action, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <Column grows>
        {!!title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text role={tone === 'danger' ? 'alert' : undefined} color={tone}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone}>
              {action.label}
            </Text>
            <Icon name="chevron" size={14} color={tone} weight="bold" />
          </Touchable>
        )}
      </Column>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={t('common.dismiss')} color={tone} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

export function ErrorNotice({ error }: { error: Error | null | undefined }): ReactNode {
  const { t } = useTranslation();
  return error ? <Notice tone="danger" text={t(`errors.${getErrorCode(error)}`)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.inline,
    padding: SPACING.cards,
    borderRadius: RADIUS.button,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    marginBottom: -SPACING.cards,
  },
  dismiss: { margin: -SPACING.cards },
});
