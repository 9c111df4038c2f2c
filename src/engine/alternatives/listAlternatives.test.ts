import { MAIN_ROLES } from '../project/partOwnership';
import { applyChanges } from '../project/projectChange';
import { buildKettle, buildProject } from '../testing/buildProject';
import {
  buildChoice,
  buildPlan,
  buildProjectCart,
  findComponent,
  SKUS,
} from '../testing/planHelpers';
import { testCatalogue } from '../testing/testCatalogue';
import { listAlternatives } from './listAlternatives';
import type { MainRole } from '../project/partChoice.schema';
import type { Project } from '../project/project.schema';

function findAlternative(project: Project, role: MainRole, sku: string) {
  return listAlternatives(project, testCatalogue, role).find(({ item }) => item.sku === sku)!;
}

describe('listAlternatives', () => {
  const project = buildProject({ usage: 'offgrid', systemTier: 'budget' });

  it.each(MAIN_ROLES)('states the part and price that each %s alternative gives', (role) => {
    const alternatives = listAlternatives(project, testCatalogue, role);

    expect(alternatives.length).toBeGreaterThan(1);
    for (const { item, qty, changes, priceDifferencePence } of alternatives) {
      const changedProject = applyChanges(project, changes);
      expect(findComponent(buildPlan(changedProject), role)).toMatchObject({ sku: item.sku, qty });
      expect(buildProjectCart(changedProject).totalPence).toBe(
        buildProjectCart(project).totalPence + priceDifferencePence,
      );
    }
  });

  it('marks the current part', () => {
    const alternatives = listAlternatives(project, testCatalogue, 'battery');

    expect(alternatives.filter(({ isCurrent }) => isCurrent)).toMatchObject([
      { isRecommended: true, priceDifferencePence: 0, changes: [] },
    ]);
  });

  it('calculates the count of each battery for the project', () => {
    expect(findAlternative(project, 'battery', SKUS.heated200Ah)).toMatchObject({
      qty: 2,
      headline: '400 Ah',
      adequacy: 'adequate',
    });
  });

  it('rates a part with a warning as limited', () => {
    expect(findAlternative(project, 'dcdcCharger', SKUS.dcdc18A).adequacy).toBe('limited');
  });

  it('rates a part with an error as unsafe', () => {
    const kettleProject = buildProject({ appliances: [buildKettle()] });

    expect(findAlternative(kettleProject, 'inverter', SKUS.inverter200W).adequacy).toBe('unsafe');
  });

  it('reports an error that the part would cause in another role', () => {
    const ownedBatteryProject = buildProject({
      partChoices: { battery: buildChoice(SKUS.heated100Ah, 1, 1) },
    });

    const { diagnostics } = findAlternative(ownedBatteryProject, 'inverter', SKUS.multiPlus3400W);

    expect(diagnostics.map(({ code }) => code)).toContain('batteryBelowInverterMinimum');
  });

  it('clears the choice when the recommended part is picked', () => {
    const chosenProject = buildProject({ partChoices: { battery: buildChoice(SKUS.heated200Ah) } });

    const { changes } = findAlternative(chosenProject, 'battery', SKUS.heated100Ah);

    expect(applyChanges(chosenProject, changes).partChoices).toEqual({});
  });

  it('moves the monitor tier to that of the picked monitor', () => {
    const touchscreenProject = buildProject({ monitorTier: 'touchscreen' });

    const { changes } = findAlternative(touchscreenProject, 'monitor', SKUS.bmv712);

    expect(applyChanges(touchscreenProject, changes).monitorTier).toBe('compact');
  });
});
