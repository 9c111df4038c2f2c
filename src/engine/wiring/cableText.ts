import { formatLength, formatNumber } from '../format';
import { MAX_DROP_PCT } from './standards';
import type { Cable, CableColour, FuseFamily, GaugeLimit, Termination } from './wiring.types';

export const FUSE_FAMILY_NAMES: Record<FuseFamily, string> = {
  blade: 'blade',
  midi: 'MIDI',
  mega: 'MEGA',
  mrbf: 'MRBF',
  classT: 'Class T',
};

export const COLOUR_NAMES: Record<CableColour, string> = {
  red: 'Red',
  black: 'Black',
  greenYellow: 'Green/yellow',
};

const TERMINATION_NAMES: Record<Termination['kind'], string> = {
  lug: 'lug',
  ferrule: 'Ferrule',
  reducingPin: 'Reducing pin',
  mc4: 'MC4 connector',
  buttSplice: 'Butt splice',
  plug: 'Plug',
};

const NUMBERED_NAME = / #?\d+$/;
const SENTENCE_CASE = /^[A-Z][a-z/-]+( [^A-Z]|,|$)/;

/** Returns `name` for use inside a sentence. "DC-DC charger" and "Starlink Mini" keep their case. */
export function formatInlineName(name: string): string {
  return SENTENCE_CASE.test(name) ? name.charAt(0).toLowerCase() + name.slice(1) : name;
}

/** Returns "the solar controller", but "battery 2": a numbered part takes no article. */
export function formatDefiniteName(name: string): string {
  return NUMBERED_NAME.test(name) ? formatInlineName(name) : `the ${formatInlineName(name)}`;
}

export function describeRoute({ fromName, toName }: Pick<Cable, 'fromName' | 'toName'>): string {
  return `${fromName} to ${formatInlineName(toName)}`;
}

export function formatGauge({ gaugeMm2, conductorCount, conductorType, status }: Cable): string {
  if (gaugeMm2 === null) return status === 'ok' ? 'Ready-made' : 'No size fits';
  if (conductorType === 'mains') return `3-core ${gaugeMm2} mm²`;
  return conductorCount > 1 ? `${conductorCount} × ${gaugeMm2} mm²` : `${gaugeMm2} mm²`;
}

export function describeTermination({ kind, stud }: Termination): string {
  return stud ? `${stud} ${TERMINATION_NAMES[kind]}` : TERMINATION_NAMES[kind];
}

function explainLimit(cable: Cable, gaugeLimit: GaugeLimit): string {
  switch (gaugeLimit) {
    case 'voltageDrop':
      return cable.runId === null
        ? `This ${formatLength(cable.lengthM)} lead matches the cable that it feeds.`
        : `A thinner cable would lose more than ${MAX_DROP_PCT}% of the voltage along this circuit.`;
    case 'ampacity':
      return cable.conductorType === 'pv'
        ? 'A thinner cable could overheat in the brightest sun.'
        : 'A thinner cable could overheat before the circuit’s fuse blows.';
    case 'makerMinimum':
      return 'The equipment’s maker asks for at least this size.';
    case 'minimumSize':
      return 'This is the smallest size used for this kind of cable.';
    case 'mainsRating':
      return `This is the size for a ${cable.fuseA} A breaker.`;
    case 'faultCurrent':
      return 'It is sized to carry a short circuit until the fuse blows.';
    case 'orderedKit':
      return 'This is the cable in your kit. It is thicker than the circuit now needs, which is safe.';
  }
}

/** Explains what a cable carries and which limit set its gauge. */
export function describeGaugeLimit(cable: Cable): string {
  const { fault, gaugeLimit, currentA } = cable;
  if (fault) return `${fault.cause} ${fault.remedy}`;
  if (!gaugeLimit || cable.supplied) return 'A ready-made lead, with nothing to cut or crimp.';
  const explanation = explainLimit(cable, gaugeLimit);
  if (currentA === 0) return explanation;
  const current = currentA < 1 ? 'less than 1' : `up to ${formatNumber(currentA, 1)}`;
  return `Carries ${current} A. ${explanation}`;
}
