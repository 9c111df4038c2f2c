import type { Project } from '../project/project.schema';
import type { Month } from './calendar';
import type { RegionId } from './regions';

export interface TripConditions {
  regionId: RegionId;
  month: Month;
  drivingMinutesPerDay: number;
  isDullWeather: boolean;
  isInverterOffBetweenUses: boolean;
}

/** Parked in southern England, in the darkest month of the project's season. */
export function getDefaultConditions({ climate }: Pick<Project, 'climate'>): TripConditions {
  return {
    regionId: 'southernEngland',
    month: climate === 'winter' ? 'December' : 'October',
    drivingMinutesPerDay: 0,
    isDullWeather: false,
    isInverterOffBetweenUses: false,
  };
}
