import { useState } from "react";

/**
 * Returns `value`, or while `isFrozen` the last value from before that.
 * `value` must keep its identity until its content changes.
 */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [frozenValue, setFrozenValue] = useState(value);
  if (isFrozen) return frozenValue;
  if (frozenValue !== value) setFrozenValue(value);
  return value;
}
