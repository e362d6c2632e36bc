import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme.js';
import { Touchable } from './Touchable.js';
import { Strong } from './Typography.js';
import { usePaint } from './usePaint.js';

export function SectionCard({ title, style, children, ...props }) {
  const paint = usePaint();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, paint.fill.surfaceVariant, paint.edge.outlineVariant, style]} {...props}>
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
