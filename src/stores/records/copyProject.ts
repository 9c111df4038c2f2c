import { LIMITS } from '@/engine/project/limits';
import type { Project } from '@/engine/project/project.schema';

import { EMPTY_ORDER_FIELDS } from './projectRecord';

type CopyLabel = 'copy' | 'other version' | 'recovered';

export interface CopyOptions {
  copyId: string;
  existingNames: string[];
}

/** Returns a locked copy with a unique name. Orders stay with the original. */
export function copyProject(project: Project, label: CopyLabel, options: CopyOptions): Project {
  const name = createCopyName(project.name, label, options.existingNames);
  return { ...project, ...EMPTY_ORDER_FIELDS, id: options.copyId, name };
}

/** Appends "(label)", or "(label 2)" and so on, truncating `name` to fit the length limit. */
function createCopyName(name: string, label: CopyLabel, existingNames: string[]): string {
  const baseName = name.replace(new RegExp(` \\(${label}( \\d+)?\\)$`), '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ` (${label})` : ` (${label} ${copyNumber})`;
    const copyName = truncateText(baseName, LIMITS.nameLength.max - suffix.length) + suffix;
    if (!existingNames.includes(copyName)) {
      return copyName;
    }
  }
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // A cut inside a surrogate pair would leave text that is not valid Unicode.
  const prefix = text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '');
  return `${prefix.trimEnd()}…`;
}
