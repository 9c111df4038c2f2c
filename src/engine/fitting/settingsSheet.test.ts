import { listQuizPresets } from '../testing/quizPresets';
import { buildChoice, buildPlan } from '../testing/planHelpers';
import { getById } from '../wiring/testing/wiringFixtures';
import { buildSettingsSheet } from './settingsSheet';

const buildSheet = (overrides) => buildSettingsSheet(buildPlan(overrides).system);

function getValues({ devices }, deviceId) {
  return Object.fromEntries(
    getById(devices, deviceId).settings.map(({ label, value }) => [label, value]),
  );
}

function sumChargeCurrentA(sheet, deviceIds) {
  return sheet.devices
    .filter(({ id }) => deviceIds.includes(id))
    .reduce((totalA, { id }) => totalA + parseFloat(getValues(sheet, id)['Charge current']), 0);
}

describe('buildSettingsSheet', () => {
  it.each(['solarController', 'dcdcCharger', 'mainsCharger'])('sets %s for lithium', (deviceId) => {
    expect(getValues(buildSheet(), deviceId)).toMatchObject({
      'Absorption voltage': '14.2 V',
      'Float voltage': '13.5 V',
      'Temperature compensation': 'Off',
    });
  });

  it('gives the monitor the bank’s capacity and a charged voltage 0.2 V below absorption', () => {
    const sheet = buildSheet({ partChoices: { battery: buildChoice('BAT512120740', 2) } });

    expect(getValues(sheet, 'shunt')).toEqual({
      'Battery capacity': '400 Ah',
      'Charged voltage': '14.0 V',
    });
  });

  it('shares a 50 A limit between a 20 A solar controller and an adjustable 50 A charger', () => {
    const sheet = buildSheet();

    expect(
      ['solarController', 'dcdcCharger'].map((id) => getValues(sheet, id)['Charge current']),
    ).toEqual(['14 A', '36 A']);
  });

  it.each([
    ['driving', ['solarController', 'dcdcCharger']],
    ['on hookup', ['solarController', 'inverter', 'mainsCharger']],
  ])('keeps every quiz preset within the bank’s limit while %s', (_, deviceIds) => {
    const overchargedPresets = listQuizPresets().filter((preset) => {
      const { system } = buildPlan(preset);
      const limitA = system.bank.count * system.bank.item.specifications.designChargeA;
      return sumChargeCurrentA(buildSettingsSheet(system), deviceIds) > limitA;
    });

    expect(overchargedPresets.map(({ id }) => id)).toEqual([]);
  });

  it('warns against running the engine on hookup where all chargers together exceed the limit', () => {
    expect(buildSheet().warning).toContain('Unplug the hookup before you start the engine');
  });

  it('warns when a fixed charger alone exceeds the limit', () => {
    const battery = {
      source: 'custom',
      name: 'Small',
      qty: 1,
      capacityAh: 100,
      maxDischargeA: 100,
      maxChargeA: 20,
      selfHeating: false,
      terminalStud: 'M8',
    };
    const sheet = buildSheet({
      partChoices: { battery, dcdcCharger: buildChoice('ORI121236120') },
    });

    expect(sheet.warning).toContain('cannot be turned down');
  });
});
