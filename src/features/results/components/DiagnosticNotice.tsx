import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ROOF_LIMITS_SOLAR_CODE } from '@/engine/components/solar/checkSolarSize';
import type { Diagnostic } from '@/engine/diagnostic.types';
import { summariseDrivingNeed } from '@/engine/forecast/drivingNeed';
import type { Project } from '@/engine/project/project.schema';
import { applyChanges } from '@/engine/project/projectChange';
import { Banner } from '@/shared/components/Banner';
import type { ButtonAction } from '@/shared/components/Button';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { usePlan } from '@/shared/hooks/usePlan';
import { updateProjectWithUndo } from '@/shared/utils/updateProjectWithUndo';

import { bindUnits } from '../utils/bindUnits';
import { describeFixCost } from '../utils/describeFixCost';
import { AdviceCard } from './AdviceCard';

interface DiagnosticNoticeProps {
  project: Project;
  diagnostic: Diagnostic;
}

export function DiagnosticNotice({ project, diagnostic }: DiagnosticNoticeProps): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan(project);
  const catalogue = useCatalogue();
  const projectId = project.id;
  const { code, severity, message, remedy, fix, runId } = diagnostic;
  const isRoofLimit = code === ROOF_LIMITS_SOLAR_CODE;

  function selectAction(): ButtonAction | undefined {
    if (fix) {
      const applyFix = (current: Project): Project => applyChanges(current, fix.changes);
      return {
        label: fix.label,
        onPress: () => updateProjectWithUndo(projectId, applyFix, 'Your plan has been updated.'),
      };
    }
    if (runId) {
      return {
        label: 'Change the length',
        onPress: () => navigation.navigate('CableLength', { projectId, runId }),
      };
    }
    if (isRoofLimit) {
      return {
        label: 'See the forecast',
        onPress: () => navigation.navigate('Forecast', { projectId }),
      };
    }
    return undefined;
  }

  const sentences = [
    remedy,
    isRoofLimit && summariseDrivingNeed(project, plan),
    fix && describeFixCost(project, catalogue, fix),
  ];
  const content = {
    title: bindUnits(message),
    message: bindUnits(sentences.filter(Boolean).join(' ')),
    action: selectAction(),
  };
  if (severity === 'error') return <Banner tone="error" {...content} />;
  return <AdviceCard tone={severity} {...content} />;
}
