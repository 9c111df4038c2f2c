import type { ReactElement } from 'react';

import type { FittingPhase } from '@/engine/fitting/fitting.types';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { PressableScale } from '@/shared/components/PressableScale';

import { PHASE_ICONS } from '../utils/phaseIcons';

interface PhaseRowProps {
  phase: FittingPhase;
  completeCount: number;
  /** True for the phase that has the next step. */
  isCurrent: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function PhaseRow({
  phase,
  completeCount,
  isCurrent,
  isExpanded,
  onPress,
}: PhaseRowProps): ReactElement {
  const { id, name, steps } = phase;
  const isComplete = completeCount === steps.length;
  const progress = `${completeCount} of ${steps.length} done`;
  const openTone = isCurrent ? 'solid' : 'accent';

  return (
    <PressableScale role="button" aria-expanded={isExpanded} onPress={onPress}>
      <ListRow
        title={name}
        subtitle={
          steps.every((step) => step.needsElectrician)
            ? `${progress} · needs an electrician`
            : progress
        }
        icon={isComplete ? 'checkmark' : PHASE_ICONS[id]}
        iconTone={isComplete ? 'success' : openTone}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
        }
      />
    </PressableScale>
  );
}
