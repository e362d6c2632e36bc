import { createContext, useContext } from 'react';

export const WordingContext = createContext(null);

export function useWording() {
  const wording = useContext(WordingContext);
  if (!wording) throw new Error('useWording needs a WordingProvider above it');
  return wording;
}
