import { addCable, createFixedRoute } from './cables';
import {
  createOverloadedSize,
  selectCableSize,
  type CableLoad,
  type CableSize,
  type SizeRequirement,
} from './cableSize';
import { FUSE_FAMILY_NAMES } from './cableText';
import { addNode, type Draft } from './draft';
import { getFuseConnector } from './fuseConnector';
import { addFuseComponent, addHolderComponent } from './fuses';
import type { FuseSelection } from './fuseSelection';
import { applyOrderedSize } from './orderedKit';
import {
  createPort,
  createTerminal,
  findMaxGaugeMm2,
  getConnector,
  type Connector,
  type Port,
} from './ports';
import { UNFUSED_LEAD_LENGTH_M } from './standards';
import type { Fuse, Run } from './wiring.types';

/** A fused 12 V circuit that is sized and not yet connected. */
export interface Feed {
  /** The prefix of its cable ids. */
  id: string;
  /** What the fuse is named after. */
  name: string;
  run: Run;
  load: CableLoad;
  /** Null when no fuse is large enough, which makes the run red. */
  fuse: FuseSelection | null;
  size: CableSize;
}

/** Where a fuse is held, and the port at which its protected cable starts. */
interface FuseMount {
  output: Port;
  holderSku: string;
  position: string;
}

interface FeedConstraints extends Partial<
  Pick<SizeRequirement, 'lengthM' | 'spansTwoRuns' | 'makerCables' | 'allowsPair'>
> {
  /** The terminals that its cables end on, apart from the fuse's. */
  connectors: readonly Connector[];
}

/** Sizes a circuit's cable to its fuse, and adds that fuse to the parts. */
export function createFeed(
  draft: Draft,
  { id, name, run, load, fuse }: Omit<Feed, 'size'>,
  constraints: FeedConstraints,
): Feed {
  const { lengthM = run.lengthM, spansTwoRuns, makerCables, allowsPair } = constraints;
  const connectors = constraints.connectors.concat(fuse ? getFuseConnector(fuse.item) : []);
  const maxGaugeMm2 = findMaxGaugeMm2(connectors);
  if (fuse) addFuseComponent(draft, fuse, name);
  const requiredSize = fuse
    ? selectCableSize({
        load,
        lengthM,
        spansTwoRuns,
        minAmpacityA: fuse.ratingA,
        makerCables,
        maxGaugeMm2,
        allowsPair,
      })
    : createOverloadedSize(load.currentA);
  // A lead or a negative that the kit lacks follows the kit's positive.
  return {
    id,
    name,
    run,
    load,
    fuse,
    size: applyOrderedSize(draft, `${id}:positive`, requiredSize, connectors),
  };
}

function mountInOwnHolder(draft: Draft, feed: Feed, fuse: FuseSelection, source: Port): FuseMount {
  const { sku, specifications } = addHolderComponent(draft, fuse, feed.name);
  const connector = getConnector(specifications);
  if (fuse.family === 'mrbf') {
    // An MRBF holder bolts to the battery post, so it has no lead.
    const output = createPort(source.node, source.terminal, connector);
    return { output, holderSku: sku, position: `${source.node.name}, on the + terminal` };
  }
  const node = addNode(draft, {
    id: `holder:${feed.id}`,
    kind: 'fuseHolder',
    name: `${feed.name} fuse`,
    detail: `${fuse.ratingA} A ${FUSE_FAMILY_NAMES[fuse.family]}`,
    sku,
  });
  addCable(draft, {
    id: `${feed.id}:lead`,
    conductorType: 'positive',
    from: source,
    to: createPort(node, createTerminal('in', 'In', 'positive'), connector),
    route: createFixedRoute(feed.run.circuitId, UNFUSED_LEAD_LENGTH_M),
    size: feed.size,
    load: feed.load,
  });
  const output = createPort(node, createTerminal('out', 'Out', 'positive'), connector);
  return { output, holderSku: sku, position: `${source.node.name}, in its own holder` };
}

function mountInSource(source: Port, holderSku: string): FuseMount {
  const position = `${source.node.name}, ${source.terminal.marking.toLowerCase()}`;
  return { output: source, holderSku, position };
}

function addFuse(draft: Draft, feed: Feed, selection: FuseSelection, mount: FuseMount): Fuse {
  const fuse = {
    id: `fuse:${feed.id}`,
    label: '',
    circuitId: feed.run.circuitId,
    ratingA: selection.ratingA,
    family: selection.family,
    sku: selection.item.sku,
    holderSku: mount.holderSku,
    nodeId: mount.output.node.id,
    position: mount.position,
    cableId: `${feed.id}:positive`,
    protects: feed.name,
  };
  draft.fuses.push(fuse);
  return fuse;
}

/**
 * Connects `source` to `target` through the feed's fuse. `sourceHolderSku` is given when `source`
 * is itself a fuse position: a fuse box way or a Lynx Distributor position.
 */
export function addFusedPositive(
  draft: Draft,
  feed: Feed,
  ends: { source: Port; target: Port; sourceHolderSku?: string | null },
): Fuse | null {
  const { source, target, sourceHolderSku } = ends;
  let from = source;
  let fuse: Fuse | null = null;
  if (feed.fuse) {
    const mount = sourceHolderSku
      ? mountInSource(source, sourceHolderSku)
      : mountInOwnHolder(draft, feed, feed.fuse, source);
    from = mount.output;
    fuse = addFuse(draft, feed, feed.fuse, mount);
  }
  const { id, run, size, load } = feed;
  addCable(draft, {
    id: `${id}:positive`,
    conductorType: 'positive',
    from,
    to: target,
    route: run,
    size,
    load,
    protection: fuse,
  });
  return fuse;
}

export function addNegative(
  draft: Draft,
  { id, run, size, load }: Feed,
  from: Port,
  to: Port,
): void {
  addCable(draft, {
    id: `${id}:negative`,
    conductorType: 'negative',
    from,
    to,
    route: run,
    size,
    load,
  });
}
