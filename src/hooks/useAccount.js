import { useContext } from 'react';
import { useStore } from 'zustand';
import { AccountContext } from '../contexts/AccountContext.js';
import { earlierAccounts } from '../services/earlierRecords.js';

export function useAccount() {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs an AccountProvider above it');
  return account;
}

export const useAccountState = () => useStore(useAccount().state);

export const usePreference = (select) => useStore(useAccount().preferences, select);

export const useHasEarlierRecords = () =>
  usePreference((preferences) => earlierAccounts(preferences).length > 0);
