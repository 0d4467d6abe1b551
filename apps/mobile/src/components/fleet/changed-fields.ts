/**
 * The fields of `next` that differ from `current`. An edit sends only these, so that it neither
 * trips over a frozen field nor undoes a change made on another phone.
 */
export function changedFields<Fields extends object>(
  current: Fields,
  next: Fields,
): Partial<Fields> {
  const changed = (Object.keys(next) as (keyof Fields)[]).filter(
    (key) => JSON.stringify(next[key]) !== JSON.stringify(current[key]),
  );
  return Object.fromEntries(changed.map((key) => [key, next[key]])) as Partial<Fields>;
}
