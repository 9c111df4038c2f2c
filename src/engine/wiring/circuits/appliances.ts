import type { DcCircuit } from '../../components/selectedSystem.types';
import { formatNumber } from '../../format';
import { removeFloatError, roundDown } from '../../rounding';
import { createBranch, type Branch } from '../branches';
import { addNode, type Draft } from '../draft';
import { isBladeCircuit } from '../fuseSelection';
import { BUTT_SPLICE, createPortPair } from '../ports';
import { DERATING, FUSE_MARGIN, MAX_BLADE_FUSE_A } from '../standards';

/** Bounds the size of a plan whose appliances have large quantities. */
const MAX_CIRCUITS_PER_APPLIANCE = 4;

/**
 * Returns the unit count of each of an appliance's circuits. Units share a circuit while its fuse
 * stays within the maker's rating, or within the blade range where the maker gives none.
 */
function splitUnits({ appliance: { qty, circuitFuseA }, currentA }: DcCircuit): number[] {
  if (qty === 1) return [1];
  const unitFuseA = (FUSE_MARGIN * currentA) / qty;
  const unitsPerCircuit = Math.max(1, roundDown((circuitFuseA || MAX_BLADE_FUSE_A) / unitFuseA));
  const circuitCount = Math.min(Math.ceil(qty / unitsPerCircuit), MAX_CIRCUITS_PER_APPLIANCE);
  return Array.from({ length: circuitCount }, (_, index) =>
    Math.ceil((qty - index) / circuitCount),
  );
}

export function addAppliance(draft: Draft, circuit: DcCircuit): Branch[] {
  const { id, name, watts, qty, circuitFuseA } = circuit.appliance;
  const unitCounts = splitUnits(circuit);
  const power = `${formatNumber(watts, 1)} W`;
  return unitCounts.map((unitCount, index) => {
    const node = addNode(draft, {
      // The index precedes the appliance id, which can end in any text.
      id: index === 0 ? `appliance:${id}` : `appliance${index + 1}:${id}`,
      kind: 'appliance',
      name: unitCounts.length > 1 ? `${name} #${index + 1}` : name,
      detail: unitCount > 1 ? `${unitCount} × ${power}` : power,
      applianceId: id,
    });
    const currentA = removeFloatError((circuit.currentA * unitCount) / qty);
    const fuseRequirement = { currentA, minRatingA: circuitFuseA ?? 0 };
    return createBranch(draft, {
      ports: createPortPair(node, BUTT_SPLICE),
      circuitId: 'loads',
      span: 'van',
      remotePoint: `appliance:${id}`,
      sourceName: isBladeCircuit(fuseRequirement) ? 'Fuse box' : 'Busbars',
      fuseRequirement,
      derating: DERATING.bundled,
    });
  });
}
