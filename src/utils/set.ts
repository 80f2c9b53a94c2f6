/** Returns a copy of `values` with `value` removed if present, and added otherwise. */
export function toggleSetValue<Value>(values: ReadonlySet<Value>, value: Value): Set<Value> {
  const nextValues = new Set(values);
  if (!nextValues.delete(value)) nextValues.add(value);
  return nextValues;
}
