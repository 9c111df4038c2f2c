import fc from 'fast-check';

import { addCustomAppliance } from '../appliances/applianceEdits';
import {
  addCartItem,
  recordPlannedQuantities,
  restoreRecommendation,
  setCartQuantity,
} from '../pricing/cartEdits';
import type { Project } from '../project/project.schema';
import { projectArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { buildKettle, buildProject } from '../testing/buildProject';
import {
  applyFix,
  buildCatalogue,
  buildPlan,
  buildProjectCart,
  findComponent,
  listCodes,
  payForCart,
  SKUS,
} from '../testing/planHelpers';
import { testCatalogue } from '../testing/testCatalogue';
import { selectSystem } from './selectSystem';

function listMainParts(project: Project, catalogue = testCatalogue) {
  return selectSystem(project, catalogue).components.map(({ item, qty }) => `${qty} × ${item.sku}`);
}

function setQuantity(project: Project, sku: string, qty: number) {
  return setCartQuantity(project, buildProjectCart(project), sku, qty);
}

/** Its plan has 3 × `SKUS.heated100Ah` and `SKUS.multiPlus430W`. */
const offGridProject = buildProject({ usage: 'offgrid' });

describe('a fully paid plan', () => {
  it('has the same parts as before payment, and an empty cart', () => {
    const listParts = (project: Project) =>
      buildPlan(project).components.map(({ sku, qty }) => `${qty} × ${sku}`);

    fc.assert(
      fc.property(projectArbitrary, (project) => {
        const paidProject = payForCart(project);

        expect(listParts(paidProject)).toEqual(listParts(project));
        expect(buildProjectCart(paidProject).lines).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps its main parts through any edit, tier change and price change', () => {
    const invertedPrices = buildCatalogue(({ unitPricePence }) => ({
      unitPricePence: 200_000 - unitPricePence,
    }));

    fc.assert(
      fc.property(projectArbitrary, projectArbitrary, (project, editedProject) => {
        const { orderedLines } = payForCart(project);

        expect(listMainParts({ ...editedProject, orderedLines }, invertedPrices)).toEqual(
          expect.arrayContaining(listMainParts(project)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('marks every component as ordered', () => {
    const { components } = buildPlan(payForCart(offGridProject));

    expect(
      components.filter(
        ({ ownership, qty, orderedQty }) => ownership !== 'ordered' || orderedQty !== qty,
      ),
    ).toEqual([]);
  });

  it('keeps its bank when the cart is edited after a cut in daily use', () => {
    const project = setQuantity(
      { ...payForCart(offGridProject), appliances: [] },
      SKUS.heated100Ah,
      1,
    );

    expect(buildPlan(project).system.bank.count).toBe(3);
  });
});

describe('an upgrade after ordering', () => {
  const overloadedProject = addCustomAppliance(payForCart(offGridProject), buildKettle());

  it('starts as an error on the paid part', () => {
    const plan = buildPlan(overloadedProject);

    expect(plan.system.inverter?.sku).toBe(SKUS.multiPlus430W);
    expect(listCodes(plan, 'error')).toContain('inverterOverload');
  });

  it('puts the new part in the cart', () => {
    const { lines } = buildProjectCart(applyFix(overloadedProject, 'inverterOverload'));

    expect(lines.map(({ sku }) => sku)).toContain(SKUS.multiPlus3400W);
  });

  it('keeps the new part once paid, even when the old one would do again', () => {
    const upgradedProject = payForCart(applyFix(overloadedProject, 'inverterOverload'));

    const plan = buildPlan({ ...upgradedProject, appliances: offGridProject.appliances });

    expect(findComponent(plan, 'inverter')).toMatchObject({
      sku: SKUS.multiPlus3400W,
      ownership: 'ordered',
    });
  });
});

describe('a partial order', () => {
  const partlyPaidProject = payForCart(setQuantity(offGridProject, SKUS.heated100Ah, 1));

  it('keeps the whole bank in the plan, in the paid type, through a tier change', () => {
    const plan = buildPlan({ ...partlyPaidProject, systemTier: 'topspec' });

    expect(findComponent(plan, 'battery')).toMatchObject({
      sku: SKUS.heated100Ah,
      qty: 3,
      orderedQty: 1,
    });
  });

  it('keeps its battery count after a cut in daily use', () => {
    expect(buildPlan({ ...partlyPaidProject, appliances: [] }).system.bank.count).toBe(3);
  });

  it('keeps the count at checkout when the plan changed after the cart edit', () => {
    const editedProject = setQuantity(offGridProject, SKUS.heated100Ah, 2);
    const smallerProject = { ...editedProject, offGridDays: 1 };

    const project = recordPlannedQuantities(smallerProject, buildProjectCart(smallerProject));

    expect(buildPlan(payForCart(project)).system.bank.count).toBe(1);
  });

  it('offers the remaining units when the recommendation is restored', () => {
    const project = restoreRecommendation(partlyPaidProject, buildProjectCart(partlyPaidProject));

    expect(buildProjectCart(project).lines).toMatchObject([{ sku: SKUS.heated100Ah, qty: 2 }]);
  });

  it('leaves unpaid roles free to follow edits', () => {
    const orderedLines = [{ sku: SKUS.bladeFuse15A, qty: 1 }];

    expect(listMainParts({ ...offGridProject, orderedLines })).toEqual(
      listMainParts(offGridProject),
    );
  });
});

describe('spares', () => {
  const projectWithSpare = setQuantity(offGridProject, SKUS.heated100Ah, 4);

  it('reports an extra battery before it is paid for', () => {
    expect(listCodes(buildPlan(projectWithSpare), 'info')).toContain('partNotInPlan');
  });

  it('leaves an extra paid battery out of the bank', () => {
    expect(buildPlan(payForCart(projectWithSpare)).system.bank.count).toBe(3);
  });

  it('draws no unpaid panel after a rise in daily use', () => {
    const paidProject = payForCart(setQuantity(buildProject({ roofAreaM2: 8 }), SKUS.panel235W, 2));
    const orderedLines = paidProject.orderedLines.filter(({ sku }) => sku === SKUS.panel235W);

    const plan = buildPlan({ ...paidProject, orderedLines, climate: 'winter' });

    expect(plan.system.solar?.panelCount).toBe(1);
  });

  it('adds an extra paid battery to the bank through the fix', () => {
    expect(
      buildPlan(applyFix(payForCart(projectWithSpare), 'partNotInPlan')).system.bank.count,
    ).toBe(4);
  });

  it('keeps the first inverter when a second is ordered later', () => {
    const paidProject = payForCart(offGridProject);

    const project = payForCart(
      addCartItem(paidProject, buildProjectCart(paidProject), SKUS.inverter200W),
    );

    expect(buildPlan(project).system.inverter?.sku).toBe(SKUS.multiPlus430W);
  });
});
