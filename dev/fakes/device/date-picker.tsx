import { type CSSProperties, type ReactElement, useState } from 'react';
import { Modal, useColorScheme } from 'react-native';

import type { DatePickerProps } from '@/lib/services';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, useColors } from '@/lib/theme';

const DIALOG_STYLE: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: '1fr 1fr',
  gap: SPACING.cards,
  width: 260,
  margin: 'auto',
  padding: SPACING.sheet,
  borderRadius: RADIUS.sheet,
  font: '600 16px system-ui',
};

const CONTROL_STYLE: CSSProperties = {
  minHeight: MIN_TOUCH_TARGET,
  paddingInline: SPACING.cards,
  border: 'none',
  borderRadius: RADIUS.button,
  font: 'inherit',
};

/** The browser's date input in a dialog. */
export function BrowserDatePicker({
  value,
  maximumDate,
  labels,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const [date, setDate] = useState(value);
  const controlStyle = {
    ...CONTROL_STYLE,
    colorScheme,
    background: colors.fill,
    color: colors.text,
  };

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div style={{ display: 'flex', flex: 1, background: colors.backdrop }}>
        <form
          action={() => onConfirm(date)}
          style={{ ...DIALOG_STYLE, background: colors.surface, color: colors.text }}
        >
          <label style={{ display: 'grid', gridColumn: 'span 2', gap: SPACING.cards }}>
            {labels.title}
            <input
              type="date"
              required
              max={maximumDate}
              value={date}
              onChange={(event) => setDate(event.target.value)}
              style={controlStyle}
            />
          </label>
          <button type="button" onClick={onCancel} style={controlStyle}>
            {labels.cancel}
          </button>
          <button style={{ ...controlStyle, background: colors.primary, color: colors.onPrimary }}>
            {labels.confirm}
          </button>
        </form>
      </div>
    </Modal>
  );
}
