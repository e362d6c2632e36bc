import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a Google address, and the app contacts no host but its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as connected: a failed attempt costs less than one never made. */
export const watchConnection = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
