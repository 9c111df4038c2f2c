import { buildAppliance, buildProject } from '../testing/buildProject';
import { buildChoice, buildPlan } from '../testing/planHelpers';
import { getById, orderKit, samplePlans } from '../wiring/testing/wiringFixtures';
import { buildFittingGuide } from './fittingGuide';

function buildSteps(overrides) {
  const project = buildProject(overrides);
  return buildFittingGuide(project, buildPlan(project)).steps;
}

const getText = (steps, id) => getById(steps, id).instructions.join(' ');

describe('the fitting guide of any project', () => {
  const guides = samplePlans(200).map(({ project, plan }) => {
    const { steps } = buildFittingGuide(project, plan);
    return { plan, steps, getIndex: (id) => steps.indexOf(getById(steps, id)) };
  });

  /** Lists the pairs of step ids, from `listPairs(plan)`, whose first step is not the earlier one. */
  function findMisorderedPairs(listPairs) {
    return guides.flatMap(({ plan, getIndex }) =>
      listPairs(plan).filter(([firstId, secondId]) => getIndex(firstId) >= getIndex(secondId)),
    );
  }

  it('has every cable in exactly one step', () => {
    for (const { plan, steps } of guides) {
      expect(steps.flatMap(({ cableIds }) => cableIds).sort()).toEqual(
        plan.cables.map(({ id }) => id).sort(),
      );
    }
  });

  it('has unique step ids', () => {
    for (const { steps } of guides) {
      expect(new Set(steps.map(({ id }) => id)).size).toBe(steps.length);
    }
  });

  it('checks a circuit’s polarity after its cable and before its fuse', () => {
    const pairs = findMisorderedPairs(({ fuses }) =>
      fuses.flatMap(({ id, cableId }) => [
        [`cable:${cableId}`, `check:${id}`],
        [`check:${id}`, id],
      ]),
    );

    expect(pairs).toEqual([]);
  });

  it('fits every 12 V and 230 V cable before the first fuse', () => {
    for (const { plan, steps } of guides) {
      const laterSteps = steps.slice(steps.findIndex(({ kind }) => kind === 'fuse'));
      const laterCables = laterSteps
        .flatMap(({ cableIds }) => cableIds)
        .map((id) => getById(plan.cables, id));

      expect(laterCables.filter(({ conductorType }) => conductorType !== 'pv')).toEqual([]);
    }
  });

  it('fits the batteries’ fuses after every other leisure fuse', () => {
    const pairs = findMisorderedPairs(({ fuses, system }) => {
      const isBatteryFuse = ({ id }) =>
        system.bank.count > 1 ? id.startsWith('fuse:battery') : id === 'fuse:main';
      const otherFuses = fuses.filter((fuse) => !isBatteryFuse(fuse) && fuse.id !== 'fuse:starter');
      return fuses
        .filter(isBatteryFuse)
        .flatMap((batteryFuse) => otherFuses.map(({ id }) => [id, batteryFuse.id]));
    });

    expect(pairs).toEqual([]);
  });

  it('connects the batteries’ negatives after every leisure fuse and before the power-up', () => {
    const pairs = findMisorderedPairs(({ fuses }) => [
      ...fuses.filter(({ id }) => id !== 'fuse:starter').map(({ id }) => [id, 'connect:negatives']),
      ['connect:negatives', 'powerUp'],
    ]);

    expect(pairs).toEqual([]);
  });

  it('powers the solar controller from the battery before any panel is connected', () => {
    const pairs = findMisorderedPairs(({ cables }) =>
      cables
        .filter(({ fromNode }) => fromNode.startsWith('panel'))
        .flatMap(({ id }) => [
          ['fuse:solarController', 'powerUp'],
          ['powerUp', `cable:${id}`],
          [`cable:${id}`, 'check:solar'],
          ['check:solar', 'start:solar'],
        ]),
    );

    expect(pairs).toEqual([]);
  });

  it('marks every 230 V cable for an electrician', () => {
    const unmarkedCables = guides.flatMap(({ plan, steps }) =>
      plan.cables.filter(
        ({ id, conductorType }) =>
          conductorType === 'mains' && !getById(steps, `cable:${id}`).needsElectrician,
      ),
    );

    expect(unmarkedCables).toEqual([]);
  });

  it('prints no missing value', () => {
    const texts = guides.flatMap(({ steps }) =>
      steps.flatMap(({ title, summary, instructions }) => [title, summary, ...instructions]),
    );

    expect(texts.filter((text) => /undefined|null|NaN|Infinity/.test(text))).toEqual([]);
  });
});

describe('a cable step', () => {
  it('names both ends with their lugs and verified torques', () => {
    const steps = buildSteps({ partChoices: { inverter: buildChoice('PMP122200000') } });

    expect(getById(steps, 'cable:inverter:negative').instructions).toEqual([
      'Fit the M8 lug to “−” on the inverter/charger. Tighten to 12 Nm.',
      'Fit the M8 lug to “Position 1” on the negative busbar. Tighten to 14 Nm.',
    ]);
  });

  it('refers to the manual where the catalogue’s torque is unverified', () => {
    const steps = buildSteps({ partChoices: { inverter: buildChoice('PMP122405010') } });

    expect(getText(steps, 'cable:inverter:negative')).toContain(
      'inverter/charger. Tighten to the torque in the maker’s manual.',
    );
  });

  it.each(['main:positive', 'main:negative', 'starter:lead'])(
    'keeps %s off its battery until the fuse is fitted',
    (cableId) => {
      expect(getText(buildSteps(), `cable:${cableId}`)).toContain('leave it loose');
    },
  );

  it.each(['dieselHeater', 'gasAlarm'])('forbids a switch in the supply of %s', (applianceId) => {
    expect(
      getText(buildSteps({ climate: 'winter' }), `cable:appliance:${applianceId}:positive`),
    ).toContain('Fit no switch');
  });

  it('warns against fitting a red run', () => {
    const steps = buildSteps({
      appliances: [buildAppliance({ watts: 1500 })],
      measuredLengthsM: { 'appliance:custom-1': 25 },
    });

    expect(getById(steps, 'cable:appliance:custom-1:positive').warning).toMatch(
      /^Do not fit this cable yet.*Shorten this run/,
    );
  });

  it('warns when the kit’s cable is too thin', () => {
    const project = orderKit(buildProject({ appliances: [buildAppliance({ watts: 20 })] }));
    const steps = buildSteps({ ...project, appliances: [buildAppliance({ watts: 200 })] });

    expect(getById(steps, 'cable:appliance:custom-1:positive').warning).toContain(
      'Use 6 mm² instead',
    );
  });
});

describe('a battery’s fuse step', () => {
  it('ends by connecting the lead to the battery, at its verified torque', () => {
    const steps = buildSteps({ partChoices: { battery: buildChoice('BAT512130620') } });

    expect(getById(steps, 'fuse:main').instructions.at(-1)).toBe(
      'Untape W1 and fit its lug to “+” on the battery. Tighten to 10 Nm.',
    );
  });
});

describe('the starter battery’s fuse step', () => {
  it('has the negative clamp off throughout', () => {
    expect(getText(buildSteps(), 'fuse:starter')).toMatch(
      /^Take the clamp off.*refit the − clamp\.$/,
    );
  });
});

describe('the first power-up', () => {
  it('connects the negative of each parallel battery', () => {
    const text = getText(buildSteps({ usage: 'offgrid' }), 'connect:negatives');

    expect(text.match(/“−” on battery \d/g)).toEqual([
      '“−” on battery 1',
      '“−” on battery 2',
      '“−” on battery 3',
    ]);
  });

  it.each([
    ['an inverter', { usage: 'offgrid' }, true],
    ['an inverter behind a Lynx Smart BMS', { usage: 'offgrid', systemTier: 'topspec' }, false],
    ['no inverter', {}, false],
  ])('with %s uses a pre-charge resistor only where needed', (_, overrides, usesResistor) => {
    expect(getText(buildSteps(overrides), 'powerUp').includes('resistor')).toBe(usesResistor);
  });
});

describe('the distribution’s mounting step', () => {
  it('names the studs that link two bars', () => {
    expect(getText(buildSteps({ systemTier: 'budget' }), 'mount:distribution')).toContain(
      'The negative busbar is 2 bars in a row: link stud 6 to stud 7.',
    );
  });
});

describe('the BMS test', () => {
  it('names the signal lead to unplug', () => {
    const steps = buildSteps({ systemTier: 'topspec' });

    expect(getText(steps, 'test:bms')).toContain(
      `signal lead ${getById(steps, 'cable:data:battery1').label} `,
    );
  });
});

describe('the inspection', () => {
  it('asks for a plain inverter’s neutral to be linked to earth', () => {
    expect(getText(buildSteps({ usage: 'offgrid', systemTier: 'budget' }), 'inspection')).toContain(
      'neutral to earth',
    );
  });
});
