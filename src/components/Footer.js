import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../constants/theme.js';
import { Column } from './Layout.js';

export function Footer({ children }) {
  const { colors } = useTheme();
  return <Column style={[styles.footer, { borderColor: colors.outlineVariant }]}>{children}</Column>;
}

const styles = StyleSheet.create({
  footer: {
    maxHeight: '60%',
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderTopWidth: 1,
  },
});
