export function sumBy<T>(values: readonly T[], getAmount: (value: T) => number): number {
  return values.reduce((total, value) => total + getAmount(value), 0);
}

function isLowerKey(key: readonly number[], otherKey: readonly number[]): boolean {
  for (let index = 0; index < key.length; index += 1) {
    if (key[index] !== otherKey[index]) return (key[index] ?? 0) < (otherKey[index] ?? 0);
  }
  return false;
}

/** Returns the first value with the lowest key. Keys are compared element by element. */
export function findMinimum<T>(
  values: readonly T[],
  getKey: (value: T) => readonly number[],
): T | undefined {
  let minimum: { value: T; key: readonly number[] } | undefined;
  for (const value of values) {
    const key = getKey(value);
    if (!minimum || isLowerKey(key, minimum.key)) minimum = { value, key };
  }
  return minimum?.value;
}
