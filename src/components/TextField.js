import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { FieldFrame } from './FieldFrame.js';

export function TextField({ control, name, label, hint, ...props }) {
  const { problem } = useWording();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  const details = {
    whole: field.value.trim().replace(',', ''),
    decimal: field.value.trim().replace(',', '.'),
  };
  return (
    <FieldFrame label={label} hint={hint} error={error && problem({ code: error.message, details })}>
      <TextInput
        mode="outlined"
        ref={field.ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        {...props}
      />
    </FieldFrame>
  );
}

export const NumberField = (props) => <TextField inputMode="decimal" {...props} />;

const styles = StyleSheet.create({ outline: { borderRadius: RADIUS.button } });
