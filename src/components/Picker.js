import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { toCalendarDate } from '../../core/calendar.js';
import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { ActionButton } from './ActionButton.js';
import { Icon } from './Icon.js';
import { Sheet } from './Sheet.js';
import { Touchable } from './Touchable.js';
import { Body } from './Typography.js';
import { usePaint } from './usePaint.js';

// A time is picked on a day with no clock change, so that the picker never shifts it.
const MODES = {
  date: {
    icon: 'calendar',
    toDate: (value) => (value ? parseISO(`${value}T12:00`) : new Date()),
    toValue: toCalendarDate,
  },
  time: {
    icon: 'clock-outline',
    toDate: (value) => parseISO(`2021-01-20T${value || '12:00'}`),
    toValue: (date) => format(date, 'HH:mm'),
  },
};

/** The phone's own picker for a `date` (YYYY-MM-DD) or a `time` (HH:mm). */
export function Picker({ mode, label, value, onChange }) {
  const words = useWording();
  const { dark } = useTheme();
  const paint = usePaint();
  const [spinning, setSpinning] = useState(null);
  const { icon, toDate, toValue } = MODES[mode];
  const shown = value
    ? { date: words.date, time: words.wallTime }[mode](value)
    : words.t(`common.pick.${mode}`);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setSpinning(toDate(value));
    DateTimePickerAndroid.open({
      mode,
      value: toDate(value),
      is24Hour: words.uses24HourClock,
      onValueChange: (_, date) => onChange(toValue(date)),
    });
  }

  function confirm() {
    setSpinning(null);
    onChange(toValue(spinning));
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[styles.field, paint.edge.outline, paint.fill.background]}
      >
        <Body style={styles.value}>{shown}</Body>
        <Icon name={icon} />
      </Touchable>
      {spinning && (
        <Sheet
          title={label}
          onClose={() => setSpinning(null)}
          footer={<ActionButton kind="main" label={words.t('common.done')} onPress={confirm} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={spinning}
            locale={mode === 'date' ? words.language : undefined}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_, date) => setSpinning(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.small,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  value: { flex: 1 },
});
