import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// Taken from the package's root, these two would bring every Paper component into the bundle.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';

export const SPACE = { tight: 4, small: 8, medium: 16, large: 24, wide: 32, huge: 48 };

export const RADIUS = { button: 8, card: 12, sheet: 16, round: 999 };

export const SIZE = {
  target: 48,
  breakButton: 64,
  punchButton: 160,
  punchRing: 4,
  outline: 2,
  icon: 24,
  smallIcon: 16,
  largeIcon: 44,
  appIcon: 64,
  dayBar: 32,
  header: 56,
  tabBar: 60,
  addButtonRoom: 88,
  field: 120,
  photo: 360,
  content: 640,
};

const { fonts } = MD3LightTheme;
const bold = { ...fonts.default, fontWeight: 'bold' };

export const TYPE = {
  title: { ...bold, fontSize: 20, lineHeight: 26 },
  timer: { ...bold, fontSize: 40, lineHeight: 46, fontVariant: ['tabular-nums'] },
  figure: { ...bold, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums'] },
  strong: { ...bold, fontSize: 16, lineHeight: 22 },
  body: fonts.bodyLarge,
  label: fonts.titleSmall,
  quiet: fonts.bodyMedium,
  small: { ...bold, fontSize: 13, lineHeight: 18 },
  tab: { ...fonts.labelMedium, letterSpacing: 0 },
};

/** Text that is already very large grows only this much, so that it still fits across the screen. */
export const DISPLAY_TEXT_SCALE = 1.5;

const punchColors = { clockIn: '#0D47A1', clockOut: '#A52A00', endBreak: '#1B5E20', onPunch: '#FFFFFF' };

export const PALETTES = {
  light: {
    ...punchColors,
    primary: '#1565C0',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E3F2FD',
    onPrimaryContainer: '#0D47A1',
    secondary: '#2E7D32',
    onSecondary: '#FFFFFF',
    secondaryContainer: '#E8F5E8',
    onSecondaryContainer: '#1B5E20',
    tertiary: '#B34700',
    onTertiary: '#FFFFFF',
    tertiaryContainer: '#FFF3E0',
    onTertiaryContainer: '#7A3300',
    error: '#C62828',
    onError: '#FFFFFF',
    errorContainer: '#FFEBEE',
    onErrorContainer: '#B71C1C',
    background: '#FEFEFE',
    surface: '#FFFFFF',
    surfaceVariant: '#F8F9FA',
    onSurface: '#1A1A1A',
    onSurfaceVariant: '#5F6368',
    outline: '#80868B',
    outlineVariant: '#DADCE0',
    backdrop: 'rgba(0, 0, 0, 0.5)',
    punchRing: '#DADCE0',
  },
  dark: {
    ...punchColors,
    primary: '#90CAF9',
    onPrimary: '#0A3572',
    primaryContainer: '#1565C0',
    onPrimaryContainer: '#E3F2FD',
    secondary: '#81C784',
    onSecondary: '#0F3D13',
    secondaryContainer: '#1B5E20',
    onSecondaryContainer: '#E8F5E8',
    tertiary: '#FFB74D',
    onTertiary: '#4A1F00',
    tertiaryContainer: '#7A3300',
    onTertiaryContainer: '#FFF3E0',
    error: '#FF8A80',
    onError: '#4A0000',
    errorContainer: '#B71C1C',
    onErrorContainer: '#FFEBEE',
    background: '#121212',
    surface: '#1A1A1A',
    surfaceVariant: '#2D2D2D',
    onSurface: '#E8E8E8',
    onSurfaceVariant: '#C4C4C4',
    outline: '#9A9A9A',
    outlineVariant: '#5F5F5F',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    punchRing: '#E8E8E8',
  },
};

function buildTheme(paper, navigation, palette) {
  const { surface, onSurface, primary, background, outlineVariant } = palette;
  const elevation = { ...paper.colors.elevation, level1: surface, level2: surface, level3: surface };
  return {
    ...paper,
    colors: { ...paper.colors, ...palette, onBackground: onSurface, elevation },
    navigation: {
      ...navigation,
      colors: {
        ...navigation.colors,
        primary,
        background,
        card: surface,
        text: onSurface,
        border: outlineVariant,
      },
    },
  };
}

export const THEMES = {
  light: buildTheme(MD3LightTheme, DefaultTheme, PALETTES.light),
  dark: buildTheme(MD3DarkTheme, DarkTheme, PALETTES.dark),
};

export const TONES = {
  info: { fill: 'primaryContainer', ink: 'onPrimaryContainer' },
  done: { fill: 'secondaryContainer', ink: 'onSecondaryContainer' },
  waiting: { fill: 'tertiaryContainer', ink: 'onTertiaryContainer' },
  problem: { fill: 'errorContainer', ink: 'onErrorContainer' },
  plain: { fill: 'surfaceVariant', ink: 'onSurface' },
};
