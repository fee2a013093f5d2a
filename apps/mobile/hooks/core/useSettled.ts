import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 300;

/** What the user typed, once they pause, so that a search does not call the server for each letter. */
export function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
