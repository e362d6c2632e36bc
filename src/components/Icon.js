import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SIZE } from '../constants/theme.js';
import { usePaint } from './usePaint.js';

const { font, glyphMap, getFontFamily } = MaterialCommunityIcons;

export const ICON_FONT = font;

/**
 * Always beside a word or inside a named control, so screen readers skip it. It is a bare glyph, since
 * the library's component checks on every mount that the font has loaded.
 */
export const Icon = memo(function Icon({ name, ink = 'primary', size = 'medium' }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, styles[size], usePaint().ink[ink]]}>
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: getFontFamily(), userSelect: 'none' },
  small: { fontSize: SIZE.smallIcon },
  medium: { fontSize: SIZE.icon },
  large: { fontSize: SIZE.largeIcon },
});
