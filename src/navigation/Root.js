import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { TimebookProvider } from '../contexts/TimebookContext.js';
import { useAccount, useAccountState } from '../hooks/useAccount.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { StartFailureScreen } from '../screens/StartFailureScreen.js';
import { Entrance } from './Entrance.js';

export function Root() {
  const account = useAccount();
  const { started, startError, timebook } = useAccountState();
  useEffect(() => {
    if (started) hideSplash();
  }, [started]);

  if (!started) return null;
  if (startError) return <StartFailureScreen error={startError} onRetry={account.start} />;
  if (!timebook) return <SignInScreen />;
  // The key throws away every screen and cached read when another person signs in.
  return (
    <TimebookProvider key={timebook.userId} timebook={timebook}>
      <Entrance />
    </TimebookProvider>
  );
}
