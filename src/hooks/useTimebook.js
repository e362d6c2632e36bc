import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { TimebookContext } from '../contexts/TimebookContext.js';

export function useTimebook() {
  const timebook = useContext(TimebookContext);
  if (!timebook) throw new Error('useTimebook needs a TimebookProvider above it');
  return timebook;
}

/** Reads from the timebook, and again after each write. A hidden screen waits, so it never slows a punch. */
export function useRead(queryKey, read, options) {
  const timebook = useTimebook();
  return useQuery({
    queryKey,
    queryFn: () => read(timebook),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    ...options,
  });
}
