import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PALETTES } from '../constants/theme.js';

const PROPERTIES = { ink: 'color', fill: 'backgroundColor', edge: 'borderColor' };

const PAINTS = mapValues(PALETTES, (palette) =>
  mapValues(PROPERTIES, (property) =>
    StyleSheet.create(mapValues(palette, (color) => ({ [property]: color }))),
  ),
);

/** The theme's colours as styles, such as `ink.primary`. Made once, as a new style object slows every render. */
export const usePaint = () => PAINTS[useTheme().dark ? 'dark' : 'light'];
