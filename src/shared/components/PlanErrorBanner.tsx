import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatCount } from '@/engine/format';
import type { Plan } from '@/engine/plan.types';

import { Banner } from './Banner';

/** A diagram or a guide looks complete even when its plan is unsafe, so this goes above it. */
export function PlanErrorBanner({
  projectId,
  plan,
}: {
  projectId: string;
  plan: Plan;
}): ReactElement | null {
  const navigation = useNavigation();
  const errorCount = plan.diagnostics.filter(({ severity }) => severity === 'error').length;
  if (errorCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={`${formatCount(errorCount, 'problem')} to fix before you build`}
      onPress={() => navigation.navigate('Results', { projectId }, { pop: true })}
    />
  );
}
