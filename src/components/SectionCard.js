import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/theme.js';
import { Touchable } from './Touchable.js';
import { Strong } from './Typography.js';

export function SectionCard({ title, style, children, ...props }) {
  const { colors } = useTheme();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      style={[
        styles.card,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
        style,
      ]}
      {...props}
    >
      {title && (
        <Strong role="heading" aria-level={2}>
          {title}
        </Strong>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.small, padding: SPACE.medium, borderRadius: RADIUS.card, borderWidth: 1 },
});
