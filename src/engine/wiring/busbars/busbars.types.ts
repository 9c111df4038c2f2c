import type { Pole, Port, PortPair } from '../ports';
import type { NodeKind } from '../wiring.types';

export interface BusbarRequirement {
  kind: Extract<NodeKind, 'busbar' | 'bankBusbar'>;
  /** `branchCount` excludes the main cable and the chassis bond. */
  poles: Record<Pole, { id: string; name: string; branchCount: number }>;
  /** The branches whose fuse a Lynx Distributor can hold. */
  megaFuseCount: number;
  /** The thickest branch cable, where the branches are sized before the busbars. */
  largestGaugeMm2?: number;
  mainFuseA: number;
  reason: string;
}

/** A positive and a negative busbar. Each `take` function returns a free stud. */
export interface Busbars {
  /** The studs of the main cables. */
  main: PortPair;
  takeBranchPort: (pole: Pole) => Port;
  takeEarthPort: () => Port;
}
