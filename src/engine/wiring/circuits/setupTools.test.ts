import { buildChoice, buildPlan, SKUS } from '../../testing/planHelpers';

const USB_LEAD_SKU = 'ASS030530010';

function countUnits(partChoices, sku) {
  const { components } = buildPlan({
    monitorTier: 'shunt',
    partChoices: { battery: buildChoice(SKUS.heated100Ah), ...partChoices },
  });
  return components
    .filter((component) => component.sku === sku)
    .reduce((total, { qty }) => total + qty, 0);
}

describe('the set-up tools for a battery that takes 50 A', () => {
  it.each([
    ['a 20 A MultiPlus at full output', SKUS.multiPlus430W, 0],
    ['a 70 A MultiPlus that is turned down', 'PMP122160000', 1],
    ['a MultiPlus-II that already requires one', SKUS.multiPlus3400W, 1],
  ])('have the MK3-USB interfaces for %s', (_, sku, expectedCount) => {
    expect(countUnits({ inverter: buildChoice(sku) }, SKUS.mk3Interface)).toBe(expectedCount);
  });

  it.each([
    ['with Bluetooth', SKUS.controller100V30A, 0],
    ['without Bluetooth', 'SCC020030200', 1],
  ])('have the USB leads for a limited controller %s', (_, sku, expectedCount) => {
    expect(countUnits({ solarController: buildChoice(sku) }, USB_LEAD_SKU)).toBe(expectedCount);
  });
});
