import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** A search field's text, and the search to send: the same, once typing pauses, or undefined when blank. */
export function useTypedSearch(): {
  typed: string;
  setTyped: (text: string) => void;
  search: string | undefined;
} {
  const [typed, setTyped] = useState('');
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed.trim()), typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);
  return { typed, setTyped, search: settled || undefined };
}
