import { useTheme } from 'react-native-paper';
import { RADIUS, SIZE, SPACE } from '../constants/theme.js';

export function Picker({ mode, label, value, onChange }) {
  const { colors, dark, fonts } = useTheme();
  const { fontFamily, fontSize } = fonts.bodyLarge;
  const look = {
    fontFamily,
    fontSize,
    color: colors.onSurface,
    background: colors.background,
    border: `1px solid ${colors.outline}`,
    colorScheme: dark ? 'dark' : 'light',
  };
  // Without a maximum, the browser lets a year run to six digits.
  const max = mode === 'date' ? '9999-12-31' : undefined;
  return (
    <input
      type={mode}
      max={max}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...box, ...look }}
    />
  );
}

const box = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: SIZE.target,
  padding: SPACE.tight,
  borderRadius: RADIUS.button,
};
