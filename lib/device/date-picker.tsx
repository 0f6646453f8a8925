import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Modal, Platform, Text, TouchableOpacity, View } from 'react-native';

import { CALENDAR_DATE_FORMAT, type CalendarDate } from '@/domain/time';
import type { DatePickerProps } from '@/lib/services';
import { createThemedStyles, MIN_TOUCH_TARGET, RADIUS, SPACING, TEXT_VARIANTS } from '@/lib/theme';

/** Given only a maximum, the Android picker clamps the selection to 1970 and later. */
const MINIMUM_DATE: CalendarDate = '1920-01-01';

// The pickers work in the phone's time zone, so both conversions use it. A conversion through UTC
// would turn a date picked before 05:30 in India into the day before.
function toLocalDate(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

function toCalendarDate(date: Date): CalendarDate {
  return dayjs(date).format(CALENDAR_DATE_FORMAT);
}

function AndroidDatePicker(props: DatePickerProps): null {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  // The dialog opens once: each further `open` call would reset the selection to `value`.
  useEffect(() => {
    const { value, maximumDate, labels } = latestProps.current;
    DateTimePickerAndroid.open({
      display: 'spinner',
      value: toLocalDate(value),
      minimumDate: toLocalDate(MINIMUM_DATE),
      maximumDate: toLocalDate(maximumDate),
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onChange(event, date) {
        if (event.type === 'set' && date) latestProps.current.onConfirm(toCalendarDate(date));
        else latestProps.current.onCancel();
      },
      onError: () => latestProps.current.onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function DialogButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const styles = useStyles();
  return (
    <TouchableOpacity accessibilityRole="button" onPress={onPress} style={styles.button}>
      <Text style={styles.buttonLabel}>{label}</Text>
    </TouchableOpacity>
  );
}

/** The iOS picker is an inline view, so this component supplies the dialog around it. */
function IosDatePicker({
  value,
  maximumDate,
  labels,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(() => toLocalDate(value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text accessibilityRole="header" style={styles.title}>
            {labels.title}
          </Text>
          <DateTimePicker
            display="spinner"
            value={selectedDate}
            minimumDate={toLocalDate(MINIMUM_DATE)}
            maximumDate={toLocalDate(maximumDate)}
            onChange={(event) => setSelectedDate(new Date(event.nativeEvent.timestamp))}
          />
          <View style={styles.buttons}>
            <DialogButton label={labels.cancel} onPress={onCancel} />
            <DialogButton
              label={labels.confirm}
              onPress={() => onConfirm(toCalendarDate(selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    alignItems: 'center',
    paddingTop: SPACING.sheet,
    paddingBottom: SPACING.inline,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  title: { fontSize: TEXT_VARIANTS.title.fontSize, fontWeight: '600', color: colors.text },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  buttonLabel: { fontSize: TEXT_VARIANTS.label.fontSize, fontWeight: '600', color: colors.brand },
}));
