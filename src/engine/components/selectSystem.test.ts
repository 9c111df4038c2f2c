import fc from 'fast-check';

import { indexCatalogue } from '../catalogue/catalogue';
import { projectSchema, type Project } from '../project/project.schema';
import { applyChanges } from '../project/projectChange';
import {
  customisedProjectArbitrary,
  projectArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { buildCatalogue } from '../testing/planHelpers';
import {
  calculateExpected,
  isBankSafe,
  isSolarSafe,
  listAdequateBanks,
  listFittingSolar,
  listTierItems,
  measureSolar,
} from '../testing/sizingOracle';
import { testCatalogue } from '../testing/testCatalogue';
import { selectSystem } from './selectSystem';

function assertProperty(
  arbitrary: fc.Arbitrary<Project>,
  assertSelection: (project: Project, selection: ReturnType<typeof selectSystem>) => void,
) {
  fc.assert(
    fc.property(arbitrary, (project) =>
      assertSelection(project, selectSystem(project, testCatalogue)),
    ),
    PROPERTY_OPTIONS,
  );
}

describe('the recommended system', () => {
  it('has the sizing figures of the formulas', () => {
    assertProperty(projectArbitrary, (project, { sizing }) => {
      const expected = calculateExpected(project);

      expect(sizing.dailyWh).toBeCloseTo(expected.dailyWh, 6);
      expect(sizing.inverterW).toBe(expected.inverterW);
      expect(sizing.solarW).toBe(Math.min(expected.uncappedSolarW, expected.roofCapW));
    });
  });

  it('has only parts of the tier', () => {
    assertProperty(projectArbitrary, (project, { components }) => {
      expect(components.filter(({ item }) => !item.tiers.includes(project.systemTier))).toEqual([]);
    });
  });

  it('has the smallest adequate inverter, else the largest', () => {
    assertProperty(projectArbitrary, (project, { system }) => {
      const { inverterW } = calculateExpected(project);
      const ratingsW = [
        0,
        ...listTierItems(project, 'inverter', 'inverterCharger').map(
          (item) => item.specifications.continuousPowerW,
        ),
      ];
      const expectedW = Math.min(
        ...ratingsW.filter((ratingW) => ratingW >= inverterW),
        Math.max(...ratingsW),
      );

      expect(system.inverter?.specifications.continuousPowerW ?? 0).toBe(expectedW);
    });
  });

  it('has the smallest and then cheapest adequate bank, else the largest', () => {
    assertProperty(projectArbitrary, (project, { system: { bank, inverter } }) => {
      const [smallest] = listAdequateBanks(project, inverter).sort(
        (a, b) => a.capacityAh - b.capacityAh || a.pricePence - b.pricePence,
      );
      const largestAh =
        4 *
        Math.max(
          ...listTierItems(project, 'battery').map((item) => item.specifications.capacityAh),
        );

      expect({
        capacityAh: bank.capacityAh,
        pricePence: bank.count * bank.item.unitPricePence,
      }).toMatchObject(smallest ?? { capacityAh: largestAh });
    });
  });

  it('has the cheapest solar that meets the requirement, else the largest that fits', () => {
    assertProperty(projectArbitrary, (project, { system: { solar } }) => {
      const { uncappedSolarW } = calculateExpected(project);
      const options = listFittingSolar(project);
      fc.pre(uncappedSolarW > 0 && options.length > 0);
      const targetW = Math.min(uncappedSolarW, Math.max(...options.map(({ powerW }) => powerW)));
      const adequateOptions = options.filter(({ powerW }) => powerW >= targetW);
      const lowestPence = Math.min(...adequateOptions.map(({ pricePence }) => pricePence));

      expect(adequateOptions.filter(({ pricePence }) => pricePence === lowestPence)).toContainEqual(
        measureSolar(solar!),
      );
    });
  });

  it('reports the roof limit exactly when the array is below the uncapped requirement', () => {
    assertProperty(projectArbitrary, (project, { system, diagnostics }) => {
      const isShort = (system.solar?.powerW ?? 0) < calculateExpected(project).uncappedSolarW;

      expect(diagnostics.some(({ code }) => code === 'roofLimitsSolar')).toBe(isShort);
    });
  });

  it.each([
    { description: 'stock', catalogue: buildCatalogue(() => ({ stock: 0 })) },
    {
      description: 'catalogue order',
      catalogue: indexCatalogue([...testCatalogue.items].reverse()),
    },
  ])('does not depend on $description', ({ catalogue }) => {
    assertProperty(projectArbitrary, (project, { components }) => {
      expect(selectSystem(project, catalogue).components.map(({ item }) => item.sku)).toEqual(
        components.map(({ item }) => item.sku),
      );
    });
  });
});

describe.each([
  { description: 'recommended parts', arbitrary: projectArbitrary },
  { description: 'chosen and owned parts', arbitrary: customisedProjectArbitrary },
])('a system of $description', ({ arbitrary }) => {
  it('has an error for exactly the parts whose limits are exceeded', () => {
    assertProperty(arbitrary, (project, { system, diagnostics }) => {
      const { bank, bms, inverter, solar, dcdcCharger, monitoring, mainCurrentA } = system;
      const { currentAdjustable, outputCurrentA, maxInputCurrentA } = dcdcCharger.specifications;
      const hasError = (...roles: string[]) =>
        diagnostics.some(({ severity, role }) => severity === 'error' && roles.includes(role!));

      expect(hasError('inverter')).toBe(
        (inverter?.specifications.continuousPowerW ?? 0) < calculateExpected(project).inverterW,
      );
      expect(hasError('battery')).toBe(
        !isBankSafe(project, inverter, bank.item, bank.count) ||
          (!currentAdjustable &&
            outputCurrentA > bank.count * bank.item.specifications.designChargeA),
      );
      expect(hasError('solarPanel', 'solarController')).toBe(solar !== null && !isSolarSafe(solar));
      expect(hasError('dcdcCharger')).toBe(maxInputCurrentA > project.alternatorA / 2);
      expect(hasError('monitor')).toBe(
        mainCurrentA > (monitoring.shunt?.specifications.shuntCurrentA ?? Infinity),
      );
      expect(hasError('bms')).toBe(
        mainCurrentA > (bms?.specifications.continuousCurrentA ?? Infinity),
      );
    });
  });

  it('has fixes that give a valid project without their error', () => {
    assertProperty(arbitrary, (project, { diagnostics }) => {
      for (const { code, severity, fix } of diagnostics) {
        if (severity !== 'error' || !fix) continue;
        const fixedProject = projectSchema.parse(applyChanges(project, fix.changes));

        expect(
          selectSystem(fixedProject, testCatalogue).diagnostics.map(
            (diagnostic) => diagnostic.code,
          ),
        ).not.toContain(code);
      }
    });
  });

  it('has a fix for every solar error', () => {
    assertProperty(arbitrary, (_, { diagnostics }) => {
      expect(
        diagnostics.filter(
          ({ severity, role, fix }) => severity === 'error' && role?.startsWith('solar') && !fix,
        ),
      ).toEqual([]);
    });
  });

  it('has no missing or non-finite value in its text', () => {
    assertProperty(arbitrary, (_, { components, diagnostics }) => {
      const texts = [
        ...components.map(({ headline, reason, calculation }) => [headline, reason, calculation]),
        ...diagnostics.map(({ message, remedy, fix }) => [message, remedy, fix?.label]),
      ];

      expect(JSON.stringify(texts)).not.toMatch(/NaN|Infinity|undefined|\d{10}/);
    });
  });
});
