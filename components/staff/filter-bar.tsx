import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Option, OptionGroup } from '@/components/ui/option-group';
import { SPACING } from '@/lib/theme';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: NoInfer<Value>): void;
};

export function FilterBar<Value extends string>({ value, ...groupProps }: Props<Value>): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <OptionGroup {...groupProps} variant="chip" selectedValues={[value]} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.inline },
});
