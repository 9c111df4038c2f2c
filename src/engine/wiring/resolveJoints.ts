import type { Cable, Netlist } from './wiring.types';

/**
 * Returns the cables for a reader that has no joints. A cable that ends on a part which is bolted
 * to a busbar ends on that busbar, so `fromNode` and `toNode` alone close every circuit.
 */
export function resolveJoints({ cables, joints }: Pick<Netlist, 'cables' | 'joints'>): Cable[] {
  return cables.map((cable) => {
    const joint = joints.find(
      ({ fromNode, fromTerminal }) =>
        fromNode === cable.toNode && fromTerminal.polarity === cable.toTerminal.polarity,
    );
    return joint ? { ...cable, toNode: joint.toNode } : cable;
  });
}
