import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '@/context/toast';
import { SPACING } from '@/lib/theme';

import { Button } from './button';
import { Column } from './layout';
import { Caption, Text } from './text';

type Props = { label: string; value: string; clipboardText?: string };

export function CopyRow({ label, value, clipboardText = value }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  async function copyValue(): Promise<void> {
    await setStringAsync(clipboardText);
    showToast(t('common.copied'));
  }

  return (
    <View style={styles.row}>
      <Column grows>
        <Caption>{label}</Caption>
        <Text selectable>{value}</Text>
      </Column>
      <Button
        variant="plain"
        label={t('common.copy')}
        accessibleName={t('common.copyField', { label })}
        onPress={copyValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.inline,
    marginRight: -SPACING.cards,
  },
});
