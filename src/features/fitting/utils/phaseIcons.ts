import type { PhaseId } from '@/engine/fitting/fitting.types';
import type { IconName } from '@/shared/components/Icon';

export const PHASE_ICONS: Record<PhaseId, IconName> = {
  preparation: 'clipboard-outline',
  mounting: 'hammer-outline',
  distribution: 'git-network-outline',
  loads: 'bulb-outline',
  monitoring: 'pulse-outline',
  mains: 'flash-outline',
  batteries: 'battery-full-outline',
  fuses: 'speedometer-outline',
  powerUp: 'power-outline',
  solar: 'sunny-outline',
  commissioning: 'shield-checkmark-outline',
};
