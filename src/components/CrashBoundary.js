import { hide as hideSplash } from 'expo-splash-screen';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SPACE, THEMES } from '../constants/theme.js';
import { createWording } from '../i18n/wording.js';
import { EmptyState } from './EmptyState.js';

/** It stands outside every provider, so it brings its own words and theme. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch() {
    hideSplash();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const { t } = createWording(this.props.getLanguage());
    return (
      <ThemeProvider theme={THEMES.light}>
        <View style={styles.page}>
          <EmptyState
            icon="alert-circle-outline"
            text={t('problems.crashed')}
            action={{ label: t('common.retry'), onPress: () => this.setState({ crashed: false }) }}
          />
        </View>
      </ThemeProvider>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', padding: SPACE.medium } });
