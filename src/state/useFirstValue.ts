import { useState } from 'react';

/** Returns the first `value` that was neither null nor undefined, or null until there is one. */
export function useFirstValue<Value>(value: Value | null | undefined): Value | null {
  const [firstValue, setFirstValue] = useState<Value | null>(null);
  if (firstValue === null && value !== null && value !== undefined) setFirstValue(value);
  return firstValue;
}
