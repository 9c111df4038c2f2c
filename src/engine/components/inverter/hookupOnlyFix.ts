import type { Fix } from '../../diagnostic.types';
import { calculatePeakW, isMutuallyExclusive } from '../../energy/loads';
import type { Appliance } from '../../project/appliance.schema';
import { removeFloatError } from '../../rounding';

/**
 * Lists the AC appliances to take off the battery so that the simultaneous peak is within
 * `limitW`, the largest first. The smallest appliances are kept.
 */
export function findExcessAppliances(
  acAppliances: readonly Appliance[],
  limitW: number,
): Appliance[] {
  const ascending = [...acAppliances].sort((a, b) => calculatePeakW(a) - calculatePeakW(b));
  const excessAppliances: Appliance[] = [];
  let load = { sharedW: 0, exclusiveW: 0 };
  for (const appliance of ascending) {
    const powerW = calculatePeakW(appliance);
    const nextLoad = isMutuallyExclusive(appliance)
      ? { ...load, exclusiveW: powerW }
      : { ...load, sharedW: load.sharedW + powerW };
    if (removeFloatError(nextLoad.sharedW + nextLoad.exclusiveW - limitW) <= 0) load = nextLoad;
    else excessAppliances.push(appliance);
  }
  return excessAppliances.reverse();
}

export function createHookupOnlyFix(appliances: readonly Appliance[]): Fix {
  return {
    label: `Use ${appliances.length > 1 ? 'them' : 'it'} only on hookup`,
    changes: appliances.map(({ id }) => ({
      kind: 'appliance',
      applianceId: id,
      changes: { hookupOnly: true },
    })),
  };
}
