import { runInThisContext } from 'node:vm';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/lib/device/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// Jest gives a test a copy of `process.env`, and only the original changes the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function renderPicker() {
  const props = {
    value: '2000-06-15',
    maximumDate: '2008-12-31',
    labels: { title: 'जन्म तारीख', confirm: 'ठीक है', cancel: 'रद्द करें' },
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<DatePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  env.TZ = 'Asia/Kolkata';
});

afterEach(() => {
  jest.restoreAllMocks();
  env.TZ = originalTimeZone;
});

describe('on Android', () => {
  test('the dialog opens with local dates, a minimum before 1970 and the given labels', () => {
    renderPicker();

    expect(getDialogOptions()).toMatchObject({
      value: new Date('2000-06-15T12:00+05:30'),
      minimumDate: new Date('1920-01-01T12:00+05:30'),
      maximumDate: new Date('2008-12-31T12:00+05:30'),
      positiveButton: { label: 'ठीक है' },
      negativeButton: { label: 'रद्द करें' },
    });
  });

  test.each([
    ['1995-03-10T02:08+05:30', 'Asia/Kolkata'],
    ['1995-03-10T23:30-08:00', 'America/Los_Angeles'],
  ])('picking %s in %s confirms 1995-03-10', (instant, timeZone) => {
    env.TZ = timeZone;
    const { onConfirm } = renderPicker();

    getDialogOptions().onChange({ type: 'set' }, new Date(instant));

    expect(onConfirm).toHaveBeenCalledWith('1995-03-10');
  });

  test('dismissing the dialog cancels, although the event carries a date', () => {
    const { onConfirm, onCancel } = renderPicker();

    getDialogOptions().onChange({ type: 'dismissed' }, new Date('2000-06-15T12:00+05:30'));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('a new callback is used without reopening the dialog', () => {
    const props = renderPicker();
    const onConfirm = jest.fn();
    screen.rerender(<DatePicker {...props} onConfirm={onConfirm} />);

    getDialogOptions().onChange({ type: 'set' }, new Date('1965-01-26T12:00+05:30'));

    expect(onConfirm).toHaveBeenCalledWith('1965-01-26');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('the confirm button reports the selected date', () => {
    const { onConfirm } = renderPicker();
    const nativeEvent = { timestamp: Date.parse('1995-03-10T02:08+05:30') };
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', { nativeEvent });

    fireEvent.press(screen.getByRole('button', { name: 'ठीक है' }));

    expect(onConfirm.mock.calls).toEqual([['1995-03-10']]);
  });

  test('the cancel button cancels', () => {
    const { onCancel } = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'रद्द करें' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
