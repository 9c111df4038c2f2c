import type { Climate, Cooking, Project, Usage } from '../project/project.schema';

export type PresetAnswers = Pick<Project, 'usage' | 'climate' | 'cooking'>;

export const HOB_IDS = ['inductionHobSingle', 'inductionHobDouble'];

const COMMON_IDS = ['ledCeilingLights', 'waterPump', 'phoneCharging'];

const IDS_BY_USAGE: Record<Usage, readonly string[]> = {
  weekend: ['compressorFridge'],
  festival: ['compressorFridge', 'roofFan', 'ledStrip', 'tabletCharging'],
  ski: ['compressorFridge', 'dieselHeater', 'tankHeater'],
  offgrid: ['compressorFridge', 'roofFan', 'laptopMains', 'mobileRouter'],
  fulltime: [
    'fridgeFreezer',
    'roofFan',
    'dieselHeater',
    'laptopMains',
    'mobileRouter',
    'television12V',
  ],
};

const IDS_BY_CLIMATE: Record<Climate, readonly string[]> = { mild: [], winter: ['dieselHeater'] };

const IDS_BY_COOKING: Record<Cooking, readonly string[]> = {
  gas: ['gasAlarm'],
  induction: ['inductionHobSingle'],
};

/** Returns the ids of the standard appliances that the quiz enables. */
export function getPresetIds({ usage, climate, cooking }: PresetAnswers): ReadonlySet<string> {
  return new Set([
    ...COMMON_IDS,
    ...IDS_BY_USAGE[usage],
    ...IDS_BY_CLIMATE[climate],
    ...IDS_BY_COOKING[cooking],
  ]);
}
