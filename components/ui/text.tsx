import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { getFontStyle } from '@/lib/fonts';
import { type ColorName, type TextVariant, useColors } from '@/lib/theme';

type Props = Omit<TextProps, 'children' | 'style'> & {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
};

export function Text({
  children,
  variant = 'body',
  color = 'text',
  align,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        getFontStyle(variant, children),
        { color: colors[color], textAlign: align },
      ]}
    >
      {children}
    </NativeText>
  );
}

export function Caption(props: Omit<Props, 'variant'>): ReactNode {
  return <Text variant="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
