import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isErrorCode } from '@/domain/errors';
import { createThemedStyles, RADIUS, SPACING } from '@/lib/theme';

import { Column } from './layout';
import { Caption, Text } from './text';

type Props = {
  label: string;
  hint?: string;
  /** Its `message` is an `ErrorCode`. */
  error?: Pick<FieldError, 'message'>;
  children: ReactNode;
};

export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="inline">
      <Text variant="label">{label}</Text>
      {children}
      {isErrorCode(error?.message) ? (
        <Caption role="alert" accessibilityLiveRegion="polite" color="danger">
          {t(`errors.${error.message}`)}
        </Caption>
      ) : (
        !!hint && <Caption>{hint}</Caption>
      )}
    </Column>
  );
}

export const useInputBoxStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inline,
    minHeight: 52,
    paddingHorizontal: SPACING.cards,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
