import type { Catalogue } from './catalogue/catalogue';
import { sumBy } from './collections';
import { checkChosenParts, checkUnplannedParts } from './components/checkRetainedParts';
import { assignOwnership } from './components/ownership';
import { selectSystem } from './components/selectSystem';
import type { Severity } from './diagnostic.types';
import type { Plan } from './plan.types';
import type { Project } from './project/project.schema';
import { planWiring } from './wiring/planWiring';

const SEVERITY_RANKS: Record<Severity, number> = { error: 0, warning: 1, info: 2 };

/** Returns the whole plan. Screens, the PDF and the cart all derive from it. */
export function planSystem(project: Project, catalogue: Catalogue): Plan {
  const selection = selectSystem(project, catalogue);
  const { sizing, energy, system } = selection;
  const wiring = planWiring(project, system, catalogue);
  const components = assignOwnership([...selection.components, ...wiring.components], project);
  const diagnostics = [
    ...selection.diagnostics,
    ...wiring.diagnostics,
    ...checkChosenParts(project, catalogue),
    ...checkUnplannedParts(project, catalogue, selection.components),
  ].sort((a, b) => SEVERITY_RANKS[a.severity] - SEVERITY_RANKS[b.severity]);
  const { solar } = system;
  return {
    ...wiring,
    sizing,
    energy,
    system,
    solarArray: solar && { seriesCount: solar.seriesCount, parallelCount: solar.parallelCount },
    components,
    diagnostics,
    totalWeightKg: sumBy(components, ({ item, qty }) => (item.weightKg * qty) / item.packQuantity),
  };
}
