import type { LengthSource } from '@/engine/wiring/wiring.types';

export const LENGTH_SOURCE_DESCRIPTIONS: Record<LengthSource, string> = {
  default: 'Typical for your van',
  layout: 'Along the walls, with slack',
  measured: 'Your own measurement',
};
