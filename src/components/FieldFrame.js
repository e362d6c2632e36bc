import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../constants/theme.js';
import { Label, Quiet } from './Typography.js';

/** A field's label above it, and its error or hint below. A `half` field shares its row when there is room. */
export function FieldFrame({ label, error, hint, half, children }) {
  return (
    <View style={[styles.field, half && styles.half]}>
      {label && <Label>{label}</Label>}
      {children}
      {error ? (
        <Label role="alert" accessibilityLiveRegion="polite" ink="error">
          {error}
        </Label>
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
