import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SIZE } from '../constants/theme.js';

export const ICON_FONT = MaterialCommunityIcons.font;

/** Always beside a word or inside a named control, so screen readers skip it. */
export function Icon({ name, color, size = SIZE.icon }) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
