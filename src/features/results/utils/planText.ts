import type { PlanComponent } from '@/engine/components/component.types';
import { formatNumber } from '@/engine/format';
import type { Plan } from '@/engine/plan.types';
import { isMainRole } from '@/engine/project/partOwnership';
import { formatItemName } from '@/shared/utils/formatItemName';

export const SAFETY_NOTICE = {
  title: 'This plan is not a certificate',
  message:
    'It is worked out from your answers and the makers’ figures. Check each part’s manual, and have a qualified electrician inspect and test all mains (230 V) work before you use it.',
};

function formatSharedComponent(component: PlanComponent): string {
  const { title, headline, reason } = component;
  return [headline ? `${title}: ${headline}` : title, formatItemName(component), reason].join('\n');
}

export function formatSharedPlan(projectName: string, plan: Plan): string {
  return [
    `${projectName}: Vanloom electrical plan\nDaily use: ${formatNumber(plan.sizing.dailyWh)} Wh`,
    ...plan.diagnostics.map(
      ({ severity, message }) => `${severity === 'error' ? 'Must fix' : 'Note'}: ${message}`,
    ),
    ...plan.components.filter(({ role }) => isMainRole(role)).map(formatSharedComponent),
    `${SAFETY_NOTICE.title}. ${SAFETY_NOTICE.message}`,
  ].join('\n\n');
}
