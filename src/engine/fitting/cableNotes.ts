import { formatLength } from '../format';
import type { Cable } from '../wiring/wiring.types';
import type { PlanIndex } from './planIndex';

/** Instructions particular to one cable, by its id. */
const NOTES_BY_CABLE_ID = new Map([
  [
    'main:negative',
    'Connect nothing else to the battery’s − side, or the monitor will miss that current.',
  ],
  [
    'starter:negative',
    'If the starter battery’s − terminal has a sensor on it, connect on the chassis side of the sensor.',
  ],
  ['starter:positive', 'Sleeve this cable, and keep it clear of the exhaust and of moving parts.'],
  [
    'bond:inverter',
    'Use the earth screw on the case. Check its size in the manual, as models differ.',
  ],
  [
    'gxDevice:positive',
    'Join it to the power lead that comes with the Cerbo GX, and keep that lead’s own fuse.',
  ],
  [
    'allowToCharge:inverter',
    'Wired this way, the BMS also stops the inverter whenever it stops charging, as in a frost. The inverter’s manual shows how to stop only its charger.',
  ],
  ['data:bms', 'Put the supplied terminators in the two VE.Can sockets that stay empty.'],
]);

const HEATER_NOTE =
  'Fit no switch in this cable. The heater must keep its power until it has cooled down, so always stop it with its own control before you turn the isolator off.';
const ONWARD_CABLE_NOTE =
  'Put any switch in this cable, and use the same size for any onward cable between lights or sockets.';

/** Notes on a standard appliance's positive cable. */
const NOTES_BY_APPLIANCE_ID = new Map([
  ['dieselHeater', HEATER_NOTE],
  ['gasCombiHeater', HEATER_NOTE],
  ['gasAlarm', 'Fit no switch in this cable, so that the alarm is on whenever the isolator is.'],
  ['ledCeilingLights', ONWARD_CABLE_NOTE],
  ['ledStrip', ONWARD_CABLE_NOTE],
  ['readingLights', ONWARD_CABLE_NOTE],
  ['phoneCharging', ONWARD_CABLE_NOTE],
]);

function findTypeNote(cable: Cable, applianceId: string | null): string | null {
  if (cable.id.startsWith('allowToCharge:')) {
    return cable.toTerminal.marking === 'Relay'
      ? 'The relay goes between the charger’s plug and its socket. The BMS manual shows how chargers share the ATC (allow to charge) contact.'
      : 'It replaces the wire link on the charger’s remote terminals. The BMS manual shows how chargers share the ATC (allow to charge) contact.';
  }
  if (cable.supplied) return null;
  if (cable.conductorType === 'mains') {
    return 'Brown goes to live (L), blue to neutral (N) and green/yellow to earth (E). Route it apart from 12 V cables.';
  }
  if (cable.runId === null) {
    return `No fuse protects this lead. Sleeve its whole length, and never make it longer than ${formatLength(cable.lengthM)}.`;
  }
  if (applianceId === null) return null;
  return cable.conductorType === 'positive'
    ? (NOTES_BY_APPLIANCE_ID.get(applianceId) ??
        'If its manual allows a switch, put it in this cable.')
    : 'Leave both of this appliance’s splices within reach of a meter probe until its polarity check, then seal them.';
}

/** Lists what the builder needs to know about `cable` beyond where its ends go. */
export function listCableNotes({ nodesById }: PlanIndex, cable: Cable): string[] {
  const hasReducingPin = [cable.fromTermination, cable.toTermination].some(
    ({ kind }) => kind === 'reducingPin',
  );
  return [
    cable.conductorCount > 1 &&
      'This is two cables of the same length. Run them side by side, with their lugs back to back on each stud.',
    cable.runId === 'batteryLinks' &&
      'Keep it the same length as the other batteries’ cables, even if it has slack.',
    hasReducingPin &&
      'The cable is thicker than the terminal, so it ends in a reducing pin. Never cut strands off to make it fit.',
    findTypeNote(cable, nodesById.get(cable.toNode)?.applianceId ?? null),
    NOTES_BY_CABLE_ID.get(cable.id),
  ].filter((note) => typeof note === 'string');
}
