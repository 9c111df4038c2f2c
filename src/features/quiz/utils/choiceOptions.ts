import { CLIMATE_LABELS, COOKING_LABELS, USAGE_LABELS } from '@/engine/project/labels';
import type { Project } from '@/engine/project/project.schema';
import type { IconName } from '@/shared/components/Icon';

interface ChoiceOption {
  title: string;
  description: string;
  icon: IconName;
}

type ChoiceOptions = {
  [Name in 'usage' | 'climate' | 'cooking']: Record<Project[Name], ChoiceOption>;
};

export const CHOICE_OPTIONS: ChoiceOptions = {
  usage: {
    weekend: {
      title: USAGE_LABELS.weekend,
      description: 'A night or two away',
      icon: 'calendar-outline',
    },
    fulltime: {
      title: USAGE_LABELS.fulltime,
      description: 'The van is home',
      icon: 'home-outline',
    },
    ski: {
      title: USAGE_LABELS.ski,
      description: 'Cold nights, heater running',
      icon: 'snow-outline',
    },
    offgrid: {
      title: USAGE_LABELS.offgrid,
      description: 'Long stays with no hookup',
      icon: 'trail-sign-outline',
    },
    festival: {
      title: USAGE_LABELS.festival,
      description: 'Parked up for days at a time',
      icon: 'musical-notes-outline',
    },
  },
  climate: {
    mild: {
      title: CLIMATE_LABELS.mild,
      description: 'Spring to autumn, with about three hours of good sun a day',
      icon: 'partly-sunny-outline',
    },
    winter: {
      title: CLIMATE_LABELS.winter,
      description: 'All year, with short days, cold nights and the heater on',
      icon: 'snow-outline',
    },
  },
  cooking: {
    gas: {
      title: COOKING_LABELS.gas,
      description: 'A hob or camping stove. Keeps the electrics small and cheaper',
      icon: 'flame-outline',
    },
    induction: {
      title: COOKING_LABELS.induction,
      description: 'No gas on board. Needs a much bigger battery and inverter',
      icon: 'flash-outline',
    },
  },
};
