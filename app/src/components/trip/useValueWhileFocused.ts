import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Follows `value` while the screen is focused and holds it otherwise, so that a covered screen does not re-render. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return isFocused ? value : heldValue;
}
