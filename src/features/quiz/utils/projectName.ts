import type { Usage } from '@/engine/project/project.schema';

const BASE_NAMES: Record<Usage, string> = {
  weekend: 'Weekender',
  fulltime: 'Home on wheels',
  ski: 'Ski van',
  offgrid: 'Off-grid tourer',
  festival: 'Festival van',
};

/** Returns a name for `usage`, numbered where `existingNames` already has it. */
export function createProjectName(usage: Usage, existingNames: readonly string[]): string {
  let name = BASE_NAMES[usage];
  for (let suffix = 2; existingNames.includes(name); suffix += 1) {
    name = `${BASE_NAMES[usage]} ${suffix}`;
  }
  return name;
}
