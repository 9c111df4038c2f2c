import type { CableRequirement } from '@/lib/generated/api';

import { calculateDropAreaMm2, createDcLoad } from './cableSize';
import { describeRoute } from './cableText';
import type { Draft } from './draft';
import { createFeed, type Feed } from './feeds';
import { MEGA_FIRST, MIDI_FIRST, selectBranchFuse, type FuseRequirement } from './fuseSelection';
import { preferOrderedFuse } from './orderedFuse';
import type { Port } from './ports';
import { addRun, type RunDescription } from './runs';
import type { WiringNode } from './wiring.types';

/** A device with its sized feed, to be connected to the busbars or to a fuse box. */
export interface Branch {
  node: WiringNode;
  feed: Feed;
  positive: Port;
  /** Null for the shunt, whose supply returns through the main negative. */
  negative: Port | null;
}

interface BranchDescription extends Pick<RunDescription, 'circuitId' | 'span' | 'remotePoint'> {
  ports: Pick<Branch, 'positive' | 'negative'>;
  sourceName: 'Busbars' | 'Fuse box';
  fuseRequirement: FuseRequirement;
  derating?: number;
  makerCables?: readonly CableRequirement[];
  allowsPair?: boolean;
  /** True where no maker specifies the fuse, so that a larger paid one may stay. */
  keepsOrderedFuse?: boolean;
}

export function createBranch(draft: Draft, description: BranchDescription): Branch {
  const { ports, circuitId, span, remotePoint, sourceName, fuseRequirement, derating } =
    description;
  const { node, connector } = ports.positive;
  const { id, name } = node;
  const runName = describeRoute({ fromName: sourceName, toName: name });
  const run = addRun(draft, { id, name: runName, circuitId, span, remotePoint });
  const load = createDcLoad(fuseRequirement.currentA, derating);
  const cableAreaMm2 = calculateDropAreaMm2(load, run.lengthM);
  const families = draft.usesDistributor ? MEGA_FIRST : MIDI_FIRST;
  const requiredFuse = selectBranchFuse(draft.catalogue, fuseRequirement, families, cableAreaMm2);
  const fuse = description.keepsOrderedFuse
    ? preferOrderedFuse(draft, id, requiredFuse, ['blade', ...families])
    : requiredFuse;
  const feed = createFeed(
    draft,
    { id, name, run, load, fuse },
    {
      connectors: [connector],
      makerCables: description.makerCables,
      allowsPair: description.allowsPair,
    },
  );
  return { node, feed, positive: ports.positive, negative: ports.negative };
}
