import { indexCatalogue, type Catalogue } from '../catalogue/catalogue';
import type { ComponentRole, PlanComponent } from '../components/component.types';
import type { Diagnostic, Severity } from '../diagnostic.types';
import type { Plan } from '../plan.types';
import { planSystem } from '../planSystem';
import { buildCart } from '../pricing/cart';
import type { Cart } from '../pricing/cart.types';
import type { CatalogueChoice } from '../project/partChoice.schema';
import type { Project } from '../project/project.schema';
import { applyChanges } from '../project/projectChange';
import { buildProject } from './buildProject';
import { testCatalogue } from './testCatalogue';

export const SKUS = {
  superPack100Ah: 'BAT512110712',
  heated100Ah: 'BAT512110740',
  heated200Ah: 'BAT512120740',
  lithiumNg200Ah: 'BAT512120620',
  inverter200W: 'PIN121251400',
  multiPlus430W: 'PMP121500000',
  multiPlus3400W: 'PMP122405010',
  panel130W: 'SPM041303603',
  panel235W: 'SPM042357203',
  controller75V10A: 'SCC075010060R',
  controller100V30A: 'SCC110030210',
  dcdc18A: 'ORI121222120',
  dcdc70A: 'ORI121221040',
  mainsCharger15A: 'BPC121542022',
  shunt300A: 'SHU050130050',
  shunt500A: 'SHU050150050',
  bmv712: 'BAM030712000',
  cerboGx: 'BPP900450110',
  gxTouch50: 'BPP900455050',
  mk3Interface: 'ASS030140030',
  mainsCord: 'ADA010100200',
  bladeFuse15A: '0287015',
  bladeFuse25A: '0287025',
  midiFusePack80A: 'CIP134080020',
};

export function buildPlan(overrides: Partial<Project> = {}): Plan {
  return planSystem(buildProject(overrides), testCatalogue);
}

export function buildProjectCart(project: Project): Cart {
  return buildCart(project, planSystem(project, testCatalogue), testCatalogue);
}

export function buildChoice(sku: string, qty = 1, ownedQty = 0): CatalogueChoice {
  return { source: 'catalogue', sku, qty, ownedQty };
}

export function buildCatalogue(
  getChanges: (item: Catalogue['items'][number]) => { unitPricePence?: number; stock?: number },
): Catalogue {
  return indexCatalogue(testCatalogue.items.map((item) => ({ ...item, ...getChanges(item) })));
}

export function findComponent(plan: Plan, role: ComponentRole): PlanComponent | undefined {
  return plan.components.find((component) => component.role === role);
}

export function findDiagnostic(plan: Plan, code: string): Diagnostic | undefined {
  return plan.diagnostics.find((diagnostic) => diagnostic.code === code);
}

export function listCodes(plan: Plan, severity: Severity): string[] {
  return plan.diagnostics
    .filter((diagnostic) => diagnostic.severity === severity)
    .map(({ code }) => code);
}

export function applyFix(project: Project, code: string): Project {
  const fix = findDiagnostic(buildPlan(project), code)?.fix;
  if (!fix) throw new Error(`plan has no diagnostic with code "${code}" and a fix`);
  return applyChanges(project, fix.changes);
}

/** Merges the cart into `orderedLines`, as the server does when an order is paid. */
export function payForCart(project: Project): Project {
  const qtyBySku = new Map(project.orderedLines.map(({ sku, qty }) => [sku, qty]));
  for (const { sku, qty } of buildProjectCart(project).lines) {
    const totalQty = qty + (qtyBySku.get(sku) ?? 0);
    qtyBySku.delete(sku);
    qtyBySku.set(sku, totalQty);
  }
  const orderedLines = Array.from(qtyBySku, ([sku, qty]) => ({ sku, qty }));
  return { ...project, schematicUnlocked: true, orderedLines };
}
