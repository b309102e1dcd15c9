import { createContext, useContext, useEffect } from 'react';

/** Tells the surrounding `Sheet` whether it holds unsaved input. */
export const UnsavedInputContext = createContext<(hasUnsavedInput: boolean) => void>(() => {});

/** While this is mounted inside a `Sheet`, dismissing that sheet asks first. */
export function UnsavedInputGuard(): null {
  const setHasUnsavedInput = useContext(UnsavedInputContext);
  useEffect(() => {
    setHasUnsavedInput(true);
    return () => setHasUnsavedInput(false);
  }, [setHasUnsavedInput]);
  return null;
}
