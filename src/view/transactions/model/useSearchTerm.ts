import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 200;

/** Returns the trimmed `text` once typing pauses, or undefined for blank text. */
export function useSearchTerm(text: string): string | undefined {
  const [term, setTerm] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setTerm(text.trim()), text === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return term || undefined;
}
