import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { summariseSolarYear } from '@/engine/forecast/solarYear';
import {
  CLIMATE_LABELS,
  COOKING_LABELS,
  SYSTEM_TIER_LABELS,
  USAGE_LABELS,
} from '@/engine/project/labels';
import type { Project } from '@/engine/project/project.schema';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { usePlan } from '@/shared/hooks/usePlan';

import { DiagnosticsBadge } from './DiagnosticsBadge';

export function HubPlanRows({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan(project);
  const params = { projectId: project.id };
  const enabledCount = project.appliances.filter(({ enabled }) => enabled).length;
  const measuredCount = plan.runs.filter(({ lengthSource }) => lengthSource === 'measured').length;

  return (
    <ListCard>
      <ListRow
        icon="options-outline"
        title="Appliances and tiers"
        subtitle={`${enabledCount} switched on · ${SYSTEM_TIER_LABELS[project.systemTier]}`}
        onPress={() => navigation.navigate('Configurator', params)}
      />
      <ListRow
        icon="hardware-chip-outline"
        title="Your system"
        subtitle="What to fit, and why"
        trailing={<DiagnosticsBadge diagnostics={plan.diagnostics} />}
        onPress={() => navigation.navigate('Results', params)}
      />
      <ListRow
        icon="partly-sunny-outline"
        title="Will it last?"
        subtitle={summariseSolarYear(project, plan)}
        onPress={() => navigation.navigate('Forecast', params)}
      />
      <ListRow
        icon="resize-outline"
        title="Van layout"
        subtitle={
          measuredCount > 0
            ? `${measuredCount} of ${plan.runs.length} lengths measured`
            : 'Set your cable lengths'
        }
        onPress={() => navigation.navigate('VanLayout', params)}
      />
      <ListRow
        icon="list-outline"
        title="Your answers"
        subtitle={`${USAGE_LABELS[project.usage]} · ${CLIMATE_LABELS[project.climate]} · ${COOKING_LABELS[project.cooking]}`}
        onPress={() => navigation.navigate('EditAnswers', params)}
      />
    </ListCard>
  );
}
