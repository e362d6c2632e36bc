import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App.js';
import { createAccount } from './src/services/account.js';
import { device } from './src/services/device/index.js';

preventAutoHideAsync();

// Started outside React: Android may rebuild the screens, and the database must open only once.
const account = createAccount(device);
account.start();

registerRootComponent(() => <App account={account} />);
