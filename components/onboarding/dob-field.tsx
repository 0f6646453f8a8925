import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldFrame, useInputBoxStyles } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/context/language';
import { useServices } from '@/context/services';
import type { ErrorCode } from '@/domain/errors';
import { type CalendarDate, getIndiaDate } from '@/domain/time';
import { getDobError } from '@/domain/worker';

const INITIAL_PICKER_DATE = '2000-01-01';

function validateDob(dob: CalendarDate | null): ErrorCode | true {
  return dob === null ? 'field_required' : (getDobError(dob, new Date()) ?? true);
}

/** The `dob` field of the enclosing `FormProvider`. */
export function DobField(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useServices();
  const boxStyles = useInputBoxStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController<{ dob: CalendarDate | null }>({
    name: 'dob',
    rules: { validate: validateDob },
  });
  const label = t('profile.dob');
  const valueText = field.value ? formatDate(field.value) : t('profile.chooseDate');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    field.onChange(date);
  }

  return (
    <FieldFrame label={label} hint={t('profile.dobHint')} error={fieldState.error}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[boxStyles.box, fieldState.error && boxStyles.invalid]}
      >
        <Icon name="calendar" />
        <Text color={field.value ? 'text' : 'secondaryText'}>{valueText}</Text>
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          value={field.value ?? INITIAL_PICKER_DATE}
          maximumDate={getIndiaDate(new Date())}
          labels={{ title: label, confirm: t('common.ok'), cancel: t('common.cancel') }}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
