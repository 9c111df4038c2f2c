import { WHEELBASE_LABELS } from '@/engine/project/labels';
import type { Project } from '@/engine/project/project.schema';

/** Returns ["Ford Transit", "Long wheelbase"], or the wheelbase alone when `vanModel` is empty. */
export function describeVan({
  vanModel,
  wheelbase,
}: Pick<Project, 'vanModel' | 'wheelbase'>): string[] {
  return [vanModel, `${WHEELBASE_LABELS[wheelbase]} wheelbase`].filter(Boolean);
}
