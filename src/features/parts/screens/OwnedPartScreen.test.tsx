import { screen } from '@testing-library/react-native';

import { customInverterSchema, type MainRole } from '@/engine/project/partChoice.schema';
import type { Project } from '@/engine/project/project.schema';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderProjectScreen } from '@/testing/renderProjectScreen';

function renderOwnedPart(role: MainRole, overrides: Partial<Project> = {}) {
  return renderProjectScreen('OwnedPart', overrides, { role });
}

async function submitOtherBrand(textsByLabel: Record<string, string>) {
  await pressControl('radio', 'Another brand');
  await fillField('Make and model', 'Second-hand');
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
  await pressButton('Plan around it');
}

describe('OwnedPartScreen', () => {
  it('marks the planned part as owned', async () => {
    const { getProject } = await renderOwnedPart('dcdcCharger');

    await pressButton('Plan around it');

    expect(getProject().partChoices.dcdcCharger).toMatchObject({ qty: 1, ownedQty: 1 });
  });

  it('stores ownership of part of a battery bank', async () => {
    const battery = { source: 'catalogue', sku: 'BAT512110740', qty: 3, ownedQty: 0 } as const;
    const { getProject } = await renderOwnedPart('battery', { partChoices: { battery } });

    await pressButton('Decrease quantity');
    await pressButton('Plan around it');

    expect(getProject().partChoices.battery).toEqual({ ...battery, ownedQty: 2 });
  });

  it('stores a battery by its ratings', async () => {
    const { getProject } = await renderOwnedPart('battery');

    await submitOtherBrand({
      'Capacity of one battery': '230Ah',
      'Continuous discharge current': '200',
      'Maximum charge current': '100',
    });

    expect(getProject().partChoices.battery).toMatchObject({
      source: 'custom',
      capacityAh: 230,
      maxDischargeA: 200,
      maxChargeA: 100,
    });
  });

  it('stores a panel by its ratings', async () => {
    const { getProject } = await renderOwnedPart('solarPanel');

    await submitOtherBrand({
      'Power of one panel (Pmax)': '175',
      'Open-circuit voltage (Voc)': '21,6',
      'Voltage at full power (Vmp)': '18',
      'Short-circuit current (Isc)': '10.35',
    });

    expect(getProject().partChoices.solarPanel).toMatchObject({
      ratedPowerW: 175,
      openCircuitVoltageV: 21.6,
      maxPowerVoltageV: 18,
      shortCircuitCurrentA: 10.35,
    });
  });

  it('stores an inverter whose optional ratings are blank', async () => {
    const { getProject } = await renderOwnedPart('inverter');

    await submitOtherBrand({ 'Continuous power': '2,000' });

    expect(getProject().partChoices.inverter).toMatchObject({
      continuousPowerW: 2000,
      chargerCurrentA: 0,
      manualFuseA: null,
    });
  });

  it('names the range of an invalid rating', async () => {
    await renderOwnedPart('inverter');

    await submitOtherBrand({ 'Continuous power': '50' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a power between 100 and 5,000 W');
  });

  it('fills the form with stored ratings', async () => {
    const inverter = customInverterSchema.parse({
      source: 'custom',
      name: 'Second-hand',
      continuousPowerW: 1500,
    });

    await renderOwnedPart('inverter', { partChoices: { inverter } });

    expect(screen.getByLabelText('Continuous power')).toHaveDisplayValue('1500');
  });

  it('keeps typed text when the source changes and changes back', async () => {
    await renderOwnedPart('inverter');
    await fillField('Continuous power', '1500');

    await pressControl('radio', 'From our range');
    await pressControl('radio', 'Another brand');

    expect(screen.getByLabelText('Continuous power')).toHaveDisplayValue('1500');
  });
});
