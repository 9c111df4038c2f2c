const PRECISION = 1e9;

/**
 * Rounds to nine decimal places, so that a value that is exactly on a boundary in decimal
 * arithmetic stays on it: 1.15 * 200 is 229.99999999999997 in binary floating point.
 */
export function removeFloatError(value: number): number {
  return Math.round(value * PRECISION) / PRECISION;
}

export function roundUp(value: number): number {
  return Math.ceil(removeFloatError(value));
}

export function roundDown(value: number): number {
  return Math.floor(removeFloatError(value));
}
