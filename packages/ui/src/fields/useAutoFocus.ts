import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/** False while the enclosing sheet slides in. */
export const CanAutoFocusContext = createContext(true);

/** Focuses an input once it is on screen, so that the keyboard does not resize a moving sheet. */
export function useAutoFocus(autoFocus = false): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const shouldFocus = use(CanAutoFocusContext) && autoFocus;

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  return inputRef;
}
