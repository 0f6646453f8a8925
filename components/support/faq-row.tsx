import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/lib/theme';

type Props = { question: string; explanation: string };

export function FaqRow({ question, explanation }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      <Row isSpread>
        <Text variant="label">{question}</Text>
        <Icon name={isExpanded ? 'expand' : 'chevron'} size={16} color="inactive" />
      </Row>
      {isExpanded && <Text color="secondaryText">{explanation}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.inline, paddingVertical: SPACING.gutter },
});
