import type { ComponentRole } from './components/component.types';
import type { ProjectChange } from './project/projectChange';

export type Severity = 'error' | 'warning' | 'info';

/** A one-tap remedy: `applyChanges(project, fix.changes)`. */
export interface Fix {
  /** The button's text. */
  label: string;
  changes: ProjectChange[];
}

export interface Diagnostic {
  /** Stable and camelCase. Several diagnostics of a plan can share one code. */
  code: string;
  severity: Severity;
  message: string;
  remedy: string;
  fix?: Fix;
  /** The component concerned. */
  role?: ComponentRole;
  /** The cable run concerned. */
  runId?: string;
}
