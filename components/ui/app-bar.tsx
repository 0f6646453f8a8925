import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/lib/routes';
import { APP_BAR_HEIGHT, createThemedStyles, MIN_TOUCH_TARGET, SPACING } from '@/lib/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

type AppBarProps = { title: string; hasBack?: boolean; accessory?: ReactNode };

export function AppBar({ title, hasBack = true, accessory }: AppBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {hasBack && <IconButton icon="back" label={t('common.back')} onPress={goBack} />}
      </View>
      <Column grows>
        <Text
          role="heading"
          variant="appBar"
          align={accessory ? undefined : 'center'}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
      </Column>
      {accessory ?? <View style={styles.side} />}
    </View>
  );
}

/** A bar for content other than a title. */
export function ContentBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bar, styles.contentBar]}>{children}</View>;
}

type StepBarProps = {
  title?: string;
  stepNumber: number;
  stepCount: number;
  accessory?: ReactNode;
  onBack?(): void;
};

export function StepBar({
  title,
  stepNumber,
  stepCount,
  accessory,
  onBack,
}: StepBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.bar, !onBack && styles.barWithoutBack]}>
        {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
        <Row grows wraps>
          {!!title && <Text variant="title">{`${title} ·`}</Text>}
          <Text variant="label" color="secondaryText">
            {t('common.stepOf', { stepNumber, stepCount })}
          </Text>
        </Row>
        {accessory}
      </View>
      <View style={styles.progress}>
        <ProgressBar fraction={stepNumber / stepCount} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: APP_BAR_HEIGHT,
    paddingHorizontal: SPACING.tight,
  },
  barWithoutBack: { paddingLeft: SPACING.gutter },
  contentBar: {
    gap: SPACING.cards,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.inline,
  },
  side: { width: MIN_TOUCH_TARGET },
  progress: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.cards },
}));
