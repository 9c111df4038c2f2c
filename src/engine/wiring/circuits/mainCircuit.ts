import { listItems } from '../../catalogue/catalogue';
import type { Branch } from '../branches';
import { addCable } from '../cables';
import { createDcLoad, type CableSize } from '../cableSize';
import { describeRoute } from '../cableText';
import { addNode, type Draft } from '../draft';
import { addFusedPositive, createFeed } from '../feeds';
import { findLargestFuseA, selectFuse, type FuseSelection } from '../fuseSelection';
import { preferOrderedFuse } from '../orderedFuse';
import { addComponent, selectCheapest } from '../parts';
import { createPort, createTerminal, getConnector, type Port, type PortPair } from '../ports';
import { addRun } from '../runs';
import type { Run } from '../wiring.types';
import { selectBatteryFuse } from './batteryBank';

/** A device in series with one pole of the main circuit. */
export interface SeriesDevice {
  batterySide: Port;
  systemSide: Port;
}

interface MainCircuit {
  bank: PortPair;
  fuse: FuseSelection | null;
  isolator: SeriesDevice;
  shunt: SeriesDevice | null;
  /** The busbars' main studs, or the battery side of the BMS. */
  distribution: PortPair;
}

/** A single battery's own fuse is also the main fuse. */
export function selectMainFuse(draft: Draft, branches: readonly Branch[]): FuseSelection | null {
  const { bank, mainCurrentA } = draft.system;
  const requirement = {
    currentA: mainCurrentA,
    minRatingA: findLargestFuseA(branches.map(({ feed }) => feed)),
  };
  if (bank.count === 1) return selectBatteryFuse(draft, 'main', requirement);
  const fuse = selectFuse(draft.catalogue, requirement, ['classT']);
  return preferOrderedFuse(draft, 'main', fuse, ['classT']);
}

export function addIsolator(draft: Draft, mainFuseA: number): SeriesDevice {
  const switches = listItems(draft.catalogue, 'batterySwitch').filter(
    ({ specifications }) => specifications.continuousCurrentA >= mainFuseA,
  );
  const item = selectCheapest(draft, switches, `an isolator with mainFuseA=${mainFuseA}`);
  const { continuousCurrentA } = item.specifications;
  addComponent(draft, {
    role: 'isolator',
    item,
    qty: 1,
    title: 'Battery isolator',
    headline: `${continuousCurrentA} A`,
    reason:
      'Disconnects the battery with one turn, in an emergency or before you work on the wiring.',
    rating: { required: mainFuseA, provided: continuousCurrentA, unit: 'A' },
    calculation: [
      { label: 'Most that the main fuse lets through', value: `${mainFuseA} A` },
      { label: 'Switch’s continuous rating', value: `${continuousCurrentA} A` },
    ],
    protects: ['the whole 12 V system, by letting you disconnect the battery'],
  });
  const node = addNode(draft, {
    id: 'isolator',
    kind: 'isolator',
    name: 'Isolator',
    detail: 'Main switch',
    sku: item.sku,
  });
  const connector = getConnector(item.specifications);
  return {
    batterySide: createPort(node, createTerminal('in', 'In', 'positive'), connector),
    systemSide: createPort(node, createTerminal('out', 'Out', 'positive'), connector),
  };
}

function addMainRun(draft: Draft, id: string, fromName: string, to: Port): Run {
  const name = describeRoute({ fromName, toName: to.node.name });
  return addRun(draft, { id, name, circuitId: 'battery', span: 'link' });
}

/** Connects the bank to the distribution, and returns the size of the main cables. */
export function connectMainCircuit(draft: Draft, circuit: MainCircuit): CableSize {
  const { bank, fuse, isolator, shunt, distribution } = circuit;
  const negativeEnd = shunt?.batterySide ?? distribution.negative;
  // The poles pass through different devices, so each cable is measured separately.
  const fusedRun = addMainRun(draft, 'main:positive', 'Main fuse', isolator.batterySide);
  const switchedRun = addMainRun(draft, 'main:switched', 'Isolator', distribution.positive);
  const negativeRun = addMainRun(draft, 'main:negative', bank.negative.node.name, negativeEnd);
  const returnRun = shunt && addMainRun(draft, 'main:return', 'Shunt', distribution.negative);

  // One size for all four, for the drop along the longer pole.
  const lengthM = Math.max(
    fusedRun.lengthM + switchedRun.lengthM,
    negativeRun.lengthM + (returnRun?.lengthM ?? 0),
  );
  const load = createDcLoad(draft.system.mainCurrentA);
  const feed = createFeed(
    draft,
    { id: 'main', name: 'Main', run: fusedRun, load, fuse },
    {
      connectors: [bank.positive.connector, distribution.positive.connector],
      lengthM,
      spansTwoRuns: true,
      allowsPair: true,
    },
  );
  const { size } = feed;

  const protection = addFusedPositive(draft, feed, {
    source: bank.positive,
    target: isolator.batterySide,
  });
  addCable(draft, {
    id: switchedRun.id,
    conductorType: 'positive',
    from: isolator.systemSide,
    to: distribution.positive,
    route: switchedRun,
    size,
    load,
    protection,
  });
  const addNegativeCable = (run: Run, from: Port, to: Port): void => {
    addCable(draft, { id: run.id, conductorType: 'negative', from, to, route: run, size, load });
  };
  addNegativeCable(negativeRun, bank.negative, negativeEnd);
  if (shunt && returnRun) addNegativeCable(returnRun, shunt.systemSide, distribution.negative);
  return size;
}
