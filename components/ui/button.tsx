import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, createThemedStyles, RADIUS, SPACING, useColors } from '@/lib/theme';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'outline' | 'danger' | 'plain' | 'inverse';

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  /** For a `label` that several buttons on one screen share. */
  accessibleName?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row. */
  grows?: boolean;
};

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'brand',
  outline: 'text',
  danger: 'danger',
  plain: 'brand',
  inverse: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName = label,
  isLoading = false,
  isDisabled = false,
  grows,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = isDisabled ? 'secondaryText' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isDisabled && variant !== 'plain' ? styles.disabled : styles[variant],
        grows && styles.grows,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.inline,
    maxWidth: '100%',
    paddingHorizontal: SPACING.cards,
    paddingVertical: SPACING.inline,
    borderRadius: RADIUS.button,
  },
  grows: { flexGrow: 1 },
  primary: { minWidth: 112, minHeight: 52, backgroundColor: colors.primary },
  secondary: { minWidth: 112, backgroundColor: colors.brandTint },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  danger: { backgroundColor: colors.dangerTint },
  plain: {},
  inverse: { backgroundColor: colors.onPrimary },
  disabled: { backgroundColor: colors.border },
}));
