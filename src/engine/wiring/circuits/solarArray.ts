import type { SolarSystem } from '../../components/selectedSystem.types';
import { formatNumber } from '../../format';
import { removeFloatError } from '../../rounding';
import { addCable, createFixedRoute } from '../cables';
import { selectCableSize, type CableLoad, type CableSize } from '../cableSize';
import { addNode, type Draft } from '../draft';
import {
  createPort,
  createPortPair,
  createTerminal,
  getConnector,
  MC4,
  POLES,
  type Port,
  type PortPair,
} from '../ports';
import { addRun } from '../runs';
import {
  ATTACHED_LEAD_LENGTH_M,
  DERATING,
  MIN_PV_GAUGE_MM2,
  PV_CURRENT_FACTOR,
} from '../standards';
import type { Run, WiringNode } from '../wiring.types';
import { addPvIsolatorComponent, addRoofComponents } from './solarParts';

function createPvLoad({ panel, seriesCount }: SolarSystem, stringCount: number): CableLoad {
  const { shortCircuitCurrentA, maxPowerCurrentA, maxPowerVoltageV } = panel.specifications;
  return {
    currentA: removeFloatError(PV_CURRENT_FACTOR * shortCircuitCurrentA * stringCount),
    dropCurrentA: maxPowerCurrentA * stringCount,
    voltageV: maxPowerVoltageV * seriesCount,
    derating: DERATING.none,
  };
}

function selectPvSize(load: CableLoad, lengthM: number): CableSize {
  return selectCableSize({
    load,
    lengthM,
    spansTwoRuns: true,
    minAmpacityA: load.currentA,
    minGaugeMm2: MIN_PV_GAUGE_MM2,
    maxGaugeMm2: MC4.maxGaugeMm2,
  });
}

/** Adds a lead that is attached to a panel. */
function addPanelLead(draft: Draft, solar: SolarSystem, id: string, from: Port, to: Port): void {
  const load = createPvLoad(solar, 1);
  const route = createFixedRoute('solar', ATTACHED_LEAD_LENGTH_M);
  const size = selectPvSize(load, route.lengthM);
  addCable(draft, { id, conductorType: 'pv', from, to, route, size, load, supplied: true });
}

function addPanel(draft: Draft, { panel, panelCount }: SolarSystem, panelNumber: number): PortPair {
  const node = addNode(draft, {
    id: `panel${panelNumber}`,
    kind: 'solarPanel',
    name: panelCount > 1 ? `Panel ${panelNumber}` : 'Solar panel',
    detail: `${formatNumber(panel.specifications.ratedPowerW)} W`,
    sku: panel.sku,
  });
  return createPortPair(node, MC4);
}

/** Adds panels in series, and returns the first one's positive and the last one's negative. */
function addString(draft: Draft, solar: SolarSystem, stringNumber: number): PortPair {
  const lastNumber = stringNumber * solar.seriesCount;
  const firstNumber = lastNumber - solar.seriesCount + 1;
  const ends = addPanel(draft, solar, firstNumber);
  for (let panelNumber = firstNumber; panelNumber < lastNumber; panelNumber += 1) {
    const next = addPanel(draft, solar, panelNumber + 1);
    addPanelLead(draft, solar, `pv:link${panelNumber}`, ends.negative, next.positive);
    ends.negative = next.negative;
  }
  return ends;
}

/** Adds the strings, and returns the array's output. Up to two strings need no fuse. */
function addStrings(draft: Draft, solar: SolarSystem): PortPair {
  if (solar.parallelCount === 1) return addString(draft, solar, 1);
  const combiner = addNode(draft, {
    id: 'pvCombiner',
    kind: 'pvCombiner',
    name: 'Y connectors',
    detail: `${solar.parallelCount} strings`,
  });
  for (let stringNumber = 1; stringNumber <= solar.parallelCount; stringNumber += 1) {
    const ends = addString(draft, solar, stringNumber);
    for (const pole of POLES) {
      const terminal = createTerminal(`${pole}${stringNumber}`, ends[pole].terminal.marking, pole);
      addPanelLead(
        draft,
        solar,
        `pv:string${stringNumber}:${pole}`,
        ends[pole],
        createPort(combiner, terminal, MC4),
      );
    }
  }
  return createPortPair(combiner, MC4);
}

/** Connects the panels to `controller` through a two-pole isolator. */
export function connectSolarArray(draft: Draft, solar: SolarSystem, controller: WiringNode): void {
  const array = addStrings(draft, solar);
  const load = createPvLoad(solar, solar.parallelCount);
  const { sku, specifications } = addPvIsolatorComponent(draft, solar, load.currentA);
  addRoofComponents(draft, solar);
  const isolator = addNode(draft, {
    id: 'pvIsolator',
    kind: 'pvIsolator',
    name: 'Solar isolator',
    detail: 'Two-pole switch',
    sku,
  });

  const roofRun = addRun(draft, {
    id: 'pv:roof',
    name: 'Solar panels to solar isolator',
    circuitId: 'solar',
    span: 'van',
    remotePoint: 'roofEntry',
  });
  const controllerRun = addRun(draft, {
    id: 'pv:controller',
    name: 'Solar isolator to solar controller',
    circuitId: 'solar',
    span: 'link',
  });
  // The runs are in series, so the drop limit applies to their sum.
  const size = selectPvSize(load, roofRun.lengthM + controllerRun.lengthM);
  const connectPoles = (run: Run, from: PortPair, to: PortPair): void => {
    for (const pole of POLES) {
      addCable(draft, {
        id: `${run.id}:${pole}`,
        conductorType: 'pv',
        from: from[pole],
        to: to[pole],
        route: run,
        size,
        load,
      });
    }
  };
  const clamp = getConnector(specifications);
  const controllerClamp = getConnector(solar.controller.specifications);
  connectPoles(roofRun, array, createPortPair(isolator, clamp, { id: 'in', marking: 'IN' }));
  connectPoles(
    controllerRun,
    createPortPair(isolator, clamp, { id: 'out', marking: 'OUT' }),
    createPortPair(controller, controllerClamp, { id: 'pv', marking: 'PV' }),
  );
}
