import type { CatalogueItem } from '@/lib/generated/api';

import type { Catalogue } from '../catalogue/catalogue';
import type { SelectedComponent } from '../components/component.types';
import { isItemOfRole, listRetainedParts, type RetainedPart } from '../components/retainedParts';
import { selectSystem } from '../components/selectSystem';
import { createReplacementChange, type Replacement } from '../components/upgradeFix';
import type { Diagnostic } from '../diagnostic.types';
import { isNewDiagnostic, pricePlan } from '../pricing/pricedPlan';
import type { MainRole } from '../project/partChoice.schema';
import type { Project } from '../project/project.schema';
import { applyChanges, type ProjectChange } from '../project/projectChange';

export type Adequacy = 'adequate' | 'limited' | 'unsafe';

export interface PartAlternative {
  item: CatalogueItem;
  qty: number;
  headline: string;
  isCurrent: boolean;
  isRecommended: boolean;
  /** The change in the cart's total, supporting parts included. */
  priceDifferencePence: number;
  adequacy: Adequacy;
  /** Errors and warnings about this part, and those that choosing it would add elsewhere. */
  diagnostics: Diagnostic[];
  changes: ProjectChange[];
}

/** Selects the role's component as if `parts` were its retained parts. */
function selectComponent(
  project: Project,
  catalogue: Catalogue,
  role: MainRole,
  parts: RetainedPart<CatalogueItem>[],
): SelectedComponent | undefined {
  const retained = { ...listRetainedParts(project, catalogue), [role]: parts };
  return selectSystem(project, catalogue, retained).components.find(
    (component) => component.role === role,
  );
}

function listChanges(
  project: Project,
  catalogue: Catalogue,
  replacement: Replacement,
): ProjectChange[] {
  const { item } = replacement;
  const change = createReplacementChange({ project, catalogue }, replacement);
  return item.category === 'monitor'
    ? [{ kind: 'monitorTier', monitorTier: item.specifications.monitorTier }, change]
    : [change];
}

function getAdequacy(diagnostics: readonly Diagnostic[]): Adequacy {
  if (diagnostics.some(({ severity }) => severity === 'error')) return 'unsafe';
  return diagnostics.length > 0 ? 'limited' : 'adequate';
}

/** Plans every catalogue item of the role, in the count that suits the project; smallest first. */
export function listAlternatives(
  project: Project,
  catalogue: Catalogue,
  role: MainRole,
): PartAlternative[] {
  const baseline = pricePlan(project, catalogue);
  const current = baseline.plan.components.find((component) => component.role === role);
  const recommended = selectComponent(project, catalogue, role, []);

  function evaluateItem(item: CatalogueItem): PartAlternative[] {
    const isCurrent = item === current?.item;
    const qty =
      (isCurrent ? current : selectComponent(project, catalogue, role, [{ item, qty: null }]))
        ?.qty ?? 1;
    const isRecommended = item === recommended?.item && qty === recommended.qty;
    const changes = isCurrent
      ? []
      : listChanges(project, catalogue, { role, item, qty, isRecommended });
    const { plan, totalPence } = pricePlan(applyChanges(project, changes), catalogue);
    const component = plan.components.find((planned) => planned.role === role);
    // The plan can omit a chosen part, such as a controller that suits no array on this roof.
    if (component?.item !== item) return [];
    const diagnostics = plan.diagnostics.filter(
      (diagnostic) =>
        diagnostic.severity !== 'info' &&
        (diagnostic.role === role || isNewDiagnostic(diagnostic, baseline.plan)),
    );
    return [
      {
        item,
        qty,
        headline: component.headline ?? item.name,
        isCurrent,
        isRecommended,
        priceDifferencePence: totalPence - baseline.totalPence,
        adequacy: getAdequacy(diagnostics),
        diagnostics,
        changes,
      },
    ];
  }

  const getSize = ({ item, qty }: PartAlternative): number =>
    role === 'monitor' ? item.unitPricePence : item.ratingValue * qty;
  return catalogue.items
    .filter((item) => isItemOfRole(item, role))
    .flatMap(evaluateItem)
    .sort((a, b) => getSize(a) - getSize(b) || a.priceDifferencePence - b.priceDifferencePence);
}
