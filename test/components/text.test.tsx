import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { TEXT_VARIANTS, type TextVariant } from '@/lib/theme';

const VARIANTS = Object.keys(TEXT_VARIANTS) as TextVariant[];

function renderTextStyle(text: string, variant?: TextVariant) {
  render(<Text variant={variant}>{text}</Text>);
  return StyleSheet.flatten(screen.getByText(text).props.style);
}

test.each(VARIANTS)('पूर्ति हूँ as %s has a line height of 1.5 and no letter spacing', (variant) => {
  const { fontSize, lineHeight, letterSpacing } = renderTextStyle('पूर्ति हूँ', variant);

  expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.5);
  expect(letterSpacing).toBeUndefined();
});

test.each([
  ['Ravi earned ₹150', 'Latin400'],
  ['पूर्ति हूँ', 'Devanagari400'],
  ['Hello, काव्य', 'Devanagari400'],
])('"%s" is set in %s', (text, expected) => {
  expect(renderTextStyle(text).fontFamily).toBe(expected);
});
