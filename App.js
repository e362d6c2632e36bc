import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary.js';
import { AccountProvider } from './src/contexts/AccountContext.js';
import { LookProvider } from './src/components/LookProvider.js';
import { WordingProvider } from './src/contexts/WordingProvider.js';
import { Root } from './src/navigation/Root.js';

export function App({ account }) {
  return (
    <CrashBoundary getLanguage={account.language}>
      <SafeAreaProvider>
        <AccountProvider account={account}>
          <WordingProvider>
            <LookProvider>
              <Root />
            </LookProvider>
          </WordingProvider>
        </AccountProvider>
      </SafeAreaProvider>
    </CrashBoundary>
  );
}
