import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SIZE, SPACE } from '../constants/theme.js';
import { Quiet } from './Typography.js';

/** A field's label above it, and its error or hint below. A `half` field shares its row when there is room. */
export function FieldFrame({ label, error, hint, half, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, half && styles.half]}>
      {label && <Text variant="titleSmall">{label}</Text>}
      {children}
      {error ? (
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          variant="titleSmall"
          style={{ color: colors.error }}
        >
          {error}
        </Text>
      ) : (
        hint && <Quiet>{hint}</Quiet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  half: { flexGrow: 1, flexBasis: SIZE.field, alignSelf: 'flex-start' },
});
