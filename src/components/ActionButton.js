import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SIZE, SPACE, TYPE } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const KINDS = {
  main: { fill: 'primary', ink: 'onPrimary', edge: 'primary' },
  plain: { fill: 'surface', ink: 'primary', edge: 'outline' },
  danger: { fill: 'surface', ink: 'error', edge: 'error' },
};

/** Paper's button cuts its label to one line; this one wraps, for Spanish and for large text. */
export function ActionButton({ label, icon, kind = 'plain', busy = false, onPress, style }) {
  const { colors } = useTheme();
  const { fill, ink, edge } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={colors[ink]} />
      )}
      <Text style={[styles.label, { color: colors[ink] }]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    padding: SPACE.small,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  label: { ...TYPE.strong, flexShrink: 1, textAlign: 'center' },
});
