/**
 * Caches `compute` by its arguments. `Intl` and i18next are too slow to call for every record, and
 * records repeat few distinct dates, times and amounts.
 */
export function memoize<Args extends (string | number)[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = args.join('\0');
    const result = results.get(key) ?? compute(...args);
    results.set(key, result);
    return result;
  };
}
