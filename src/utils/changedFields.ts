/** Returns the fields of `current` that differ from `original`, or null if none does. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  current: Fields,
): Partial<Fields> | null {
  const changedEntries = Object.entries(current).filter(
    ([name, value]) => value !== original[name as keyof Fields],
  );
  return changedEntries.length > 0
    ? (Object.fromEntries(changedEntries) as Partial<Fields>)
    : null;
}
