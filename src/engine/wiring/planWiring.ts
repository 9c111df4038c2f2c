import type { Catalogue } from '../catalogue/catalogue';
import type { ComponentRole } from '../components/component.types';
import type { SelectedSystem } from '../components/selectedSystem.types';
import type { Project } from '../project/project.schema';
import { createDraft } from './draft';
import { assignCableLabels, diagnoseOrderedKit } from './orderedKit';
import { connectSystem } from './topology';
import type { Circuit, CircuitId, Wiring } from './wiring.types';
import { diagnoseHookupLoad, diagnoseRedRuns, diagnoseSolarLimit } from './wiringDiagnostics';

const CIRCUITS: readonly Circuit[] = [
  { id: 'battery', name: 'Battery' },
  { id: 'earthing', name: 'Earthing' },
  { id: 'inverter', name: 'Inverter' },
  { id: 'alternator', name: 'Alternator charging' },
  { id: 'solar', name: 'Solar' },
  { id: 'mainsCharger', name: 'Mains charging' },
  { id: 'fuseBoxFeeds', name: 'Fuse box supply' },
  { id: 'loads', name: '12 V circuits' },
  { id: 'monitor', name: 'Monitoring and control' },
  { id: 'mains', name: '230 V mains' },
];
const CIRCUIT_IDS = CIRCUITS.map(({ id }) => id);

const ROLE_ORDER: readonly ComponentRole[] = [
  'isolator',
  'distributor',
  'busbar',
  'fuseBox',
  'fuse',
  'fuseHolder',
  'pvIsolator',
  'solarPart',
  'consumerUnit',
  'mainsPart',
  'dataCable',
];

/** A stable bucket sort. Values whose key is not in `keys` come last. */
function sortByKey<T, K>(values: Iterable<T>, keys: readonly K[], getKey: (value: T) => K): T[] {
  const buckets = keys.map((): T[] => []);
  const remainder: T[] = [];
  for (const value of values) (buckets[keys.indexOf(getKey(value))] ?? remainder).push(value);
  return ([] as T[]).concat(...buckets, remainder);
}

function sortByCircuit<T extends { circuitId: CircuitId }>(values: readonly T[]): T[] {
  return sortByKey(values, CIRCUIT_IDS, ({ circuitId }) => circuitId);
}

/** Designs the cables, fuses and supporting parts that connect the main parts of `system`. */
export function planWiring(project: Project, system: SelectedSystem, catalogue: Catalogue): Wiring {
  const draft = createDraft(project, system, catalogue);
  connectSystem(draft);

  const cables = sortByCircuit(draft.cables);
  const fuses = sortByCircuit(draft.fuses);
  const runs = sortByCircuit(draft.runs);
  assignCableLabels(draft, cables);
  fuses.forEach((fuse, index) => {
    fuse.label = `F${index + 1}`;
  });
  const usedCircuitIds = new Set(cables.map(({ circuitId }) => circuitId));

  return {
    nodes: draft.nodes,
    cables,
    fuses,
    joints: draft.joints,
    circuits: CIRCUITS.filter(({ id }) => usedCircuitIds.has(id)),
    runs,
    components: sortByKey(draft.componentsBySku.values(), ROLE_ORDER, ({ role }) => role),
    diagnostics: [
      ...draft.diagnostics,
      ...diagnoseRedRuns(cables, runs),
      ...diagnoseOrderedKit(draft, cables),
      ...diagnoseHookupLoad(project),
      ...diagnoseSolarLimit(system),
    ],
  };
}
