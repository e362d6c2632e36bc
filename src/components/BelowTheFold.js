import { startTransition, useEffect, useState } from 'react';

/** Draws its children a frame late, so that the top of a long screen shows first. */
export function BelowTheFold({ children }) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return due && children;
}
