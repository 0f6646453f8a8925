import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/lib/theme';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Column } from './layout';
import { Caption, Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export type OptionVariant = 'card' | 'chip';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  selectedValues: Value[];
  variant?: OptionVariant;
  role?: 'radio' | 'checkbox';
  onSelect(value: NoInfer<Value>): void;
};

export function OptionGroup<Value extends string | number>({
  label,
  options,
  selectedValues,
  variant = 'card',
  role = 'radio',
  onSelect,
}: Props<Value>): ReactNode {
  const styles = useStyles();

  function selectOption(value: Value): void {
    void selectionAsync();
    onSelect(value);
  }

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.group, variant === 'chip' && styles.chipGroup]}
    >
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        const color = isSelected ? 'brand' : 'text';
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            onPress={() => selectOption(option.value)}
            style={[styles.option, styles[variant], isSelected && styles.selected]}
          >
            {option.icon && (
              <Icon name={option.icon} size={variant === 'card' ? 24 : 20} color={color} />
            )}
            {variant === 'chip' ? (
              <Text color={color}>{option.label}</Text>
            ) : (
              <>
                <Column grows>
                  <Text variant="label" color={color}>
                    {option.label}
                  </Text>
                  {!!option.description && <Caption>{option.description}</Caption>}
                </Column>
                <View
                  style={[styles.indicator, styles[role], isSelected && styles.selectedIndicator]}
                >
                  {isSelected && <Icon name="check" size={14} color="onPrimary" weight="bold" />}
                </View>
              </>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.inline },
  chipGroup: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  card: { gap: SPACING.cards, borderRadius: RADIUS.button },
  chip: {
    justifyContent: 'center',
    gap: SPACING.inline,
    maxWidth: '100%',
    borderRadius: RADIUS.full,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.brandTint },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inactive,
  },
  radio: { borderRadius: RADIUS.full },
  checkbox: { borderRadius: 6 },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
