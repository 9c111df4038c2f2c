import { pricePlan } from '../../pricing/pricedPlan';
import { buildPlan } from '../../testing/planHelpers';
import { listQuizPresets } from '../../testing/quizPresets';
import { testCatalogue } from '../../testing/testCatalogue';
import { getById } from '../testing/wiringFixtures';

describe('a budget distribution', () => {
  it('uses a Lynx Power In where 600 A bars would cost more', () => {
    const { nodes } = buildPlan({ systemTier: 'budget', cooking: 'induction' });

    expect([getById(nodes, 'positiveBusbar').sku, getById(nodes, 'bankPositive').sku]).toEqual([
      'LYN020102010',
      'LYN020102010',
    ]);
  });

  it('costs more than Premium only with a separate inverter and mains charger', () => {
    const invertedPresets = listQuizPresets().filter((preset) => {
      if (preset.systemTier !== 'budget') return false;
      const { plan, totalPence } = pricePlan(preset, testCatalogue);
      const premium = pricePlan({ ...preset, systemTier: 'premium' }, testCatalogue);
      return totalPence > premium.totalPence && plan.system.inverter?.category !== 'inverter';
    });

    expect(invertedPresets.map(({ id }) => id)).toEqual([]);
  });
});
