import { useEffect } from 'react';

/** Has the browser ask before a reload or a closed tab throws edits away. */
export function useUnloadWarning(edited: boolean): void {
  useEffect(() => {
    if (!edited) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [edited]);
}
