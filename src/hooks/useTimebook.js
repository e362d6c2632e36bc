import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';
import { OPEN_SHIFTS, TimebookContext } from '../contexts/TimebookContext.js';

export function useTimebook() {
  const timebook = useContext(TimebookContext);
  if (!timebook) throw new Error('useTimebook needs a TimebookProvider above it');
  return timebook;
}

/** Reads from the timebook, and again after each write. A hidden screen waits, so it never slows a punch. */
export function useRead(queryKey, read, options) {
  const timebook = useTimebook();
  const { isFocused } = useNavigation();
  return useQuery({
    queryKey,
    queryFn: () => read(timebook),
    enabled: ({ state }) => state.data === undefined || isFocused(),
    placeholderData: keepPreviousData,
    ...options,
  });
}

/** Gives a function for the screen that has come into view to read what it missed while hidden. */
export function useCatchUp() {
  const client = useQueryClient();
  return () =>
    client.refetchQueries({ predicate: ({ state }) => state.isInvalidated }, { cancelRefetch: false });
}

/** Kept fresh even while the Clock is hidden, so that it never shows the wrong button. */
export const useOpenShifts = () =>
  useQuery({ queryKey: [OPEN_SHIFTS], queryFn: useTimebook().clock.openShifts });
