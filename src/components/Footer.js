import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { Column } from './Layout.js';
import { usePaint } from './usePaint.js';

export function Footer({ children }) {
  const paint = usePaint();
  return <Column style={[styles.footer, paint.edge.outlineVariant]}>{children}</Column>;
}

const styles = StyleSheet.create({
  footer: {
    maxHeight: '60%',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderTopWidth: 1,
  },
});
