import type { Busbars } from '../busbars/busbars.types';
import { calculateDropAreaMm2, createDcLoad } from '../cableSize';
import { addNode, type Draft } from '../draft';
import { addFusedPositive, addNegative, createFeed, type Feed } from '../feeds';
import { MIDI_FIRST, selectBranchFuse } from '../fuseSelection';
import { createPortPair, createStud, getConnector } from '../ports';
import { addRun } from '../runs';
import { DERATING } from '../standards';
import type { WiringNode } from '../wiring.types';

/** The usual accessory stud on a van's battery clamp. */
const STARTER_BATTERY_STUD = createStud('M8');

/** Sizes the DC-DC charger's input. */
export function createStarterFeed(draft: Draft): Feed {
  const { specifications } = draft.system.dcdcCharger;
  const { maxInputCurrentA, designFuseA, manualFuseMaxA, manualCable } = specifications;
  const run = addRun(draft, {
    id: 'starter',
    name: 'Starter battery to DC-DC charger',
    circuitId: 'alternator',
    span: 'van',
    remotePoint: 'starterBattery',
  });
  const requirement = {
    currentA: maxInputCurrentA,
    minRatingA: designFuseA,
    maxRatingA: manualFuseMaxA,
  };
  const load = createDcLoad(maxInputCurrentA, DERATING.engineBay);
  const cableAreaMm2 = calculateDropAreaMm2(load, run.lengthM);
  const fuse = selectBranchFuse(draft.catalogue, requirement, MIDI_FIRST, cableAreaMm2);
  return createFeed(
    draft,
    { id: 'starter', name: 'Starter battery', run, load, fuse },
    { connectors: [getConnector(specifications)], makerCables: manualCable },
  );
}

/** Connects the starter battery to the input of `charger`, fused at the starter battery. */
export function connectStarterBattery(
  draft: Draft,
  feed: Feed,
  charger: WiringNode,
  busbars: Busbars,
): void {
  const { specifications } = draft.system.dcdcCharger;
  const detail = `${draft.project.alternatorA} A alternator`;
  const node = addNode(draft, {
    id: 'starterBattery',
    kind: 'starterBattery',
    name: feed.name,
    detail,
  });
  const starter = createPortPair(node, STARTER_BATTERY_STUD);
  const input = createPortPair(charger, getConnector(specifications), {
    id: 'input',
    marking: 'IN',
  });
  addFusedPositive(draft, feed, { source: starter.positive, target: input.positive });
  // A non-isolated charger has one negative terminal, and its busbar cable occupies it.
  const negativeEnd = specifications.isolated ? input.negative : busbars.takeBranchPort('negative');
  addNegative(draft, feed, starter.negative, negativeEnd);
}
