import fc from 'fast-check';

import { editAppliance } from '../appliances/applianceEdits';
import { assignOwnership } from '../components/ownership';
import { planSystem } from '../planSystem';
import type { Project } from '../project/project.schema';
import { setPartChoices, setSystemTier } from '../project/projectChange';
import { customisedProjectArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { buildProject } from '../testing/buildProject';
import { buildChoice, buildProjectCart, payForCart, SKUS } from '../testing/planHelpers';
import { testCatalogue } from '../testing/testCatalogue';
import { buildCart } from './cart';
import { addCartItem, clearCart, restoreRecommendation, setCartQuantity } from './cartEdits';

const project = buildProject();
const cart = buildProjectCart(project);

function findLine(editedProject: Project, sku: string) {
  return buildProjectCart(editedProject).lines.find((line) => line.sku === sku);
}

describe('buildCart', () => {
  it('has only catalogue items that are sold outside kits, and covers every unowned unit', () => {
    fc.assert(
      fc.property(customisedProjectArbitrary, (anyProject) => {
        const plan = planSystem(anyProject, testCatalogue);
        const { lines } = buildCart(anyProject, plan, testCatalogue);
        const unitsBySku = new Map(
          lines.map(({ sku, qty, item }) => [sku, qty * item.packQuantity]),
        );

        expect(
          lines.filter(({ sku }) => testCatalogue.itemsBySku.get(sku)?.kitOnly !== false),
        ).toEqual([]);
        expect(
          plan.components.filter(
            ({ sku, qty, ownedQty }) => qty - ownedQty > (unitsBySku.get(sku) ?? 0),
          ),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('merges the units of a SKU before it rounds up to packs', () => {
    const item = testCatalogue.itemsBySku.get(SKUS.midiFusePack80A)!;
    const fuses = [2, 2, 2].map((qty) => ({
      role: 'fuse' as const,
      item,
      qty,
      title: '',
      reason: '',
    }));

    const { lines } = buildCart(
      project,
      { components: assignOwnership(fuses, project) },
      testCatalogue,
    );

    expect(lines).toMatchObject([{ qty: 2, item: { packQuantity: 5 } }]);
  });

  it('applies 10% to ten fuses and totals the discount and VAT', () => {
    const emptyProject = clearCart(project, cart);

    const editedProject = setCartQuantity(
      emptyProject,
      buildProjectCart(emptyProject),
      SKUS.bladeFuse15A,
      10,
    );

    expect(buildProjectCart(editedProject)).toMatchObject({
      discountPence: 40,
      totalPence: 360,
      vatPence: 60,
    });
  });

  it('lists paid parts apart from those to pay for', () => {
    const paidCart = buildProjectCart(payForCart(project));

    expect(paidCart).toMatchObject({ lines: [], removedLines: [], isEdited: false, totalPence: 0 });
    expect(paidCart.paidLines).toHaveLength(cart.lines.length);
  });

  it('ignores an added SKU that has left the catalogue', () => {
    const cartOverrides = [{ sku: 'constructor', qty: 1, added: true }];

    expect(buildProjectCart({ ...project, cartOverrides })).toEqual(cart);
  });
});

describe('cart edits', () => {
  it('keeps a removed fuse in removedLines with what it protected', () => {
    const { removedLines, isEdited } = buildProjectCart(
      setCartQuantity(project, cart, SKUS.bladeFuse15A, 0),
    );

    expect(isEdited).toBe(true);
    expect(removedLines).toMatchObject([
      { sku: SKUS.bladeFuse15A, protects: [expect.stringMatching(/fridge/)] },
    ]);
  });

  it('keeps an edited quantity through a tier change', () => {
    const editedProject = setSystemTier(
      setCartQuantity(project, cart, SKUS.bladeFuse15A, 4),
      'topspec',
    );

    expect(findLine(editedProject, SKUS.bladeFuse15A)?.qty).toBe(4);
  });

  it('drops an edited line when the plan no longer has its part', () => {
    const editedProject = setSystemTier(
      setCartQuantity(project, cart, SKUS.heated100Ah, 2),
      'topspec',
    );

    expect(findLine(editedProject, SKUS.heated100Ah)).toBeUndefined();
  });

  it('keeps an added part through a tier change', () => {
    const editedProject = setSystemTier(addCartItem(project, cart, SKUS.mk3Interface), 'budget');

    expect(findLine(editedProject, SKUS.mk3Interface)).toMatchObject({ qty: 1, plannedQty: 0 });
  });

  it('does not let an added spare cap the quantity that a later plan needs', () => {
    const projectWithSpare = addCartItem(project, cart, SKUS.bladeFuse25A);

    const editedProject = editAppliance(projectWithSpare, 'waterHeater12V', {
      enabled: true,
      qty: 2,
    });

    expect(findLine(editedProject, SKUS.bladeFuse25A)?.qty).toBe(2);
  });

  it('adds one more of a part that is already paid for', () => {
    const paidProject = payForCart(project);

    const editedProject = addCartItem(
      paidProject,
      buildProjectCart(paidProject),
      SKUS.bladeFuse15A,
    );

    expect(buildProjectCart(editedProject).lines).toMatchObject([
      { sku: SKUS.bladeFuse15A, qty: 1, orderedQty: 1 },
    ]);
  });

  it('stores no override for the planned quantity', () => {
    const editedProject = setCartQuantity(project, cart, SKUS.heated100Ah, 2);

    expect(
      setCartQuantity(editedProject, buildProjectCart(editedProject), SKUS.heated100Ah, 1),
    ).toEqual(project);
  });

  it('shows a removed part again when the builder chooses it', () => {
    const editedProject = setPartChoices(setCartQuantity(project, cart, SKUS.heated100Ah, 0), {
      battery: buildChoice(SKUS.heated100Ah, 2),
    });

    expect(findLine(editedProject, SKUS.heated100Ah)?.qty).toBe(2);
  });

  it('clears planned and added lines', () => {
    const editedProject = addCartItem(project, cart, SKUS.mk3Interface);

    expect(
      buildProjectCart(clearCart(editedProject, buildProjectCart(editedProject))).lines,
    ).toEqual([]);
  });

  it('restores the recommendation', () => {
    const emptyProject = clearCart(project, cart);

    expect(restoreRecommendation(emptyProject, buildProjectCart(emptyProject))).toEqual(project);
  });

  it.each([-1, 1.5, 1000, NaN])('rejects qty %d', (qty) => {
    expect(() => setCartQuantity(project, cart, SKUS.bladeFuse15A, qty)).toThrow(
      `qty must be an integer in [0, 999], got ${qty}`,
    );
  });
});
