import { createContext } from 'react';

export const AccountContext = createContext(null);

export function AccountProvider({ account, children }) {
  return <AccountContext value={account}>{children}</AccountContext>;
}
