import type { ItemOf } from '../catalogue/catalogue';
import { createStud, type Connector } from './ports';

/** An assumption: a MIDI holder has no room for a larger lug, whatever its stud. */
const MAX_MIDI_GAUGE_MM2 = 50;
/** A blade fuse has no stud of its own, so its limit is a fuse box's screw. */
const FUSE_BOX_SCREW = 'M4';

/** Returns the connector that limits the cable at a fuse's holder. */
export function getFuseConnector({ specifications }: ItemOf<'fuse'>): Connector {
  const stud = createStud(specifications.terminalStud ?? FUSE_BOX_SCREW);
  return specifications.fuseFamily === 'midi'
    ? { ...stud, maxGaugeMm2: Math.min(stud.maxGaugeMm2, MAX_MIDI_GAUGE_MM2) }
    : stud;
}
