import { formatLength } from '@/engine/format';
import { describeRoute, formatGauge, FUSE_FAMILY_NAMES } from '@/engine/wiring/cableText';
import type { Cable, Fuse } from '@/engine/wiring/wiring.types';
import type { WireStyle } from '@/engine/schematic/schematic.types';
import { getWireStyle } from '@/engine/schematic/wireStyle';

const WIRE_STYLE_NAMES: Record<WireStyle, string> = {
  positive: 'positive',
  negative: 'negative',
  mains: '230 V',
  earth: 'chassis bond',
  data: 'data',
  fault: 'needs attention',
};

/** Returns "60 A fuse" or "16 A breaker", or null for a cable with neither. */
export function describeProtection({ fuseA, conductorType }: Cable): string | null {
  return fuseA === null ? null : `${fuseA} A ${conductorType === 'mains' ? 'breaker' : 'fuse'}`;
}

export function describeFuse({ label, ratingA, family, position }: Fuse): string {
  return `${label}, ${ratingA} A ${FUSE_FAMILY_NAMES[family]}. ${position}.`;
}

export function describeLengthAction({ label, lengthM }: Cable): string {
  return `Edit the length of ${label}, ${formatLength(lengthM)}`;
}

/** Everything that the diagram shows of a cable, for a screen reader. */
export function describeCable(cable: Cable): string {
  return [
    cable.label,
    WIRE_STYLE_NAMES[getWireStyle(cable)],
    describeRoute(cable),
    formatLength(cable.lengthM),
    formatGauge(cable),
    describeProtection(cable),
    cable.fault?.remedy,
  ]
    .filter(Boolean)
    .join(', ');
}
