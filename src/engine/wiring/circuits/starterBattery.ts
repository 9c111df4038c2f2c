import type { Busbars } from '../busbars/busbars.types';
import { createDcLoad } from '../cableSize';
import { addNode, type Draft } from '../draft';
import { addFusedPositive, addNegative, createFeed } from '../feeds';
import { MIDI_FIRST, selectBranchFuse } from '../fuseSelection';
import { createPortPair, createStud, getConnector } from '../ports';
import { addRun } from '../runs';
import { DERATING } from '../standards';
import type { WiringNode } from '../wiring.types';

/** The usual accessory stud on a van's battery clamp. */
const STARTER_BATTERY_STUD = createStud('M8');

/** Connects the starter battery to the DC-DC charger's input, fused at the starter battery. */
export function connectStarterBattery(draft: Draft, charger: WiringNode, busbars: Busbars): void {
  const { specifications } = draft.system.dcdcCharger;
  const { maxInputCurrentA, designFuseA, manualFuseMaxA, manualCable, isolated } = specifications;
  const name = 'Starter battery';
  const detail = `${draft.project.alternatorA} A alternator`;
  const node = addNode(draft, { id: 'starterBattery', kind: 'starterBattery', name, detail });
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
  const fuse = selectBranchFuse(draft.catalogue, requirement, MIDI_FIRST);
  const load = createDcLoad(maxInputCurrentA, DERATING.engineBay);
  const feed = createFeed(
    draft,
    { id: 'starter', name, run, load, fuse },
    { makerCables: manualCable },
  );

  const starter = createPortPair(node, STARTER_BATTERY_STUD);
  const input = createPortPair(charger, getConnector(specifications), {
    id: 'input',
    marking: 'IN',
  });
  addFusedPositive(draft, feed, { source: starter.positive, target: input.positive });
  // A non-isolated charger has one negative terminal, and its busbar cable occupies it.
  addNegative(
    draft,
    feed,
    starter.negative,
    isolated ? input.negative : busbars.takeBranchPort('negative'),
  );
}
