import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Caption } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles, SPACING } from '@/lib/theme';

const TAB_NAMES = ['home', 'wallet', 'profile'] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_NAMES.map((name) => {
        const isSelected = state.routes[state.index]?.name === name;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon
              name={name}
              size={24}
              color={isSelected ? 'primary' : 'inactive'}
              weight={isSelected ? 'fill' : 'regular'}
            />
            <Caption color={isSelected ? 'brand' : 'secondaryText'}>{t(`tabs.${name}`)}</Caption>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.inline },
}));
