import type { Cable } from '../wiring/wiring.types';
import type { WireStyle } from './schematic.types';

export function getWireStyle({ fault, conductorType, colour }: Cable): WireStyle {
  if (fault) {
    return 'fault';
  }
  if (conductorType === 'pv') {
    return colour === 'red' ? 'positive' : 'negative';
  }
  return conductorType === 'bond' ? 'earth' : conductorType;
}

/** Grows with the conductor's diameter, from 2 units at 1.5 mm² to 6 at 2 × 120 mm². */
export function getStrokeWidth({ gaugeMm2, conductorCount }: Cable): number {
  return Math.round(3.6 + 0.55 * Math.sqrt((gaugeMm2 ?? 0) * conductorCount)) / 2;
}
