import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { ICON_FONT } from './Icon.js';
import { BehindOverlays } from './Overlay.js';

export function LookProvider({ children }) {
  const { language } = useWording();
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { background } = theme.colors;
  const [fontLoaded, fontError] = useFonts(ICON_FONT);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return (
    <View lang={language} style={[styles.fill, { backgroundColor: background }]}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <PaperProvider theme={theme}>
        <BehindOverlays>{(fontLoaded || fontError) && children}</BehindOverlays>
      </PaperProvider>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
