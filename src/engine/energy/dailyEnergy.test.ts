import { buildAppliance, buildKettle, buildStandardAppliance } from '../testing/buildProject';
import { calculateEnergy } from './dailyEnergy';

describe('calculateEnergy', () => {
  it('adds 600 Wh for a 60 W DC fridge that runs 10 hours', () => {
    const appliances = [
      buildAppliance({ watts: 100, hoursPerDay: 10 }),
      buildStandardAppliance('fridgeFreezer'),
    ];

    expect(calculateEnergy(appliances).dailyWh).toBe(1600);
  });

  it('divides AC energy by the inverter efficiency', () => {
    expect(calculateEnergy([buildKettle({ watts: 1800, hoursPerDay: 0.5 })]).dailyWh).toBe(1000);
  });

  it('multiplies by qty', () => {
    expect(calculateEnergy([buildAppliance({ qty: 3 })]).dailyWh).toBe(300);
  });

  it.each([{ enabled: false }, { hookupOnly: true }])('excludes an appliance with %j', (fields) => {
    expect(calculateEnergy([buildAppliance(fields)])).toEqual({
      dailyWh: 0,
      byAppliance: [],
      byGroup: [],
    });
  });

  it('orders appliances by descending energy', () => {
    const { byAppliance } = calculateEnergy([
      buildAppliance(),
      buildStandardAppliance('fridgeFreezer'),
    ]);

    expect(byAppliance.map(({ dailyWh }) => dailyWh)).toEqual([600, 100]);
  });

  it('totals each group', () => {
    const appliances = [
      buildAppliance(),
      buildStandardAppliance('fridgeFreezer'),
      buildStandardAppliance('gasAlarm'),
    ];

    expect(calculateEnergy(appliances).byGroup).toEqual([
      { group: 'kitchen', dailyWh: 624 },
      { group: 'custom', dailyWh: 100 },
    ]);
  });
});
