import { spawnSync } from 'node:child_process';

const EXAMPLE_PATH = 'scripts/plan/example-projects.json';

function runPlanCommand(...commandArguments: string[]) {
  return spawnSync('npm', ['run', '-s', 'plan', '--', ...commandArguments], { encoding: 'utf8' });
}

describe('npm run plan', () => {
  it('prints a JSON array of plans in the documented shape', () => {
    const [plan] = JSON.parse(runPlanCommand(EXAMPLE_PATH).stdout);

    expect(plan.sizing).toEqual({
      dailyWh: 1000,
      batteryAh: 400,
      solarW: 445,
      dcdcA: 50,
      inverterW: 2500,
    });
    expect(plan.components[0]).toMatchObject({
      role: 'battery',
      sku: 'BAT512120740',
      qty: 2,
      reason: expect.any(String),
    });
    expect(plan.solarArray).toEqual({ seriesCount: 1, parallelCount: 2 });
    expect(plan.cables).toContainEqual(
      expect.objectContaining({
        id: 'appliance:fridgeFreezer:positive',
        label: expect.stringMatching(/^W\d+$/),
        fromNode: 'fuseBox1',
        toNode: 'appliance:fridgeFreezer',
        conductorType: 'positive',
        lengthM: 4,
        currentA: 11.1,
        gaugeMm2: 4,
        conductorCount: 1,
        fuseA: 15,
        status: 'ok',
      }),
    );
    expect(plan.cartLines[0]).toEqual({ sku: 'BAT512120740', qty: 2 });
    expect(plan.diagnostics[0]).toMatchObject({
      code: expect.any(String),
      severity: 'info',
      message: expect.any(String),
    });
    expect(plan.fittingSteps[0]).toEqual({ id: expect.any(String), cableIds: [] });
  });

  it.each([
    { commandArguments: [], expectedMessage: 'usage: npm run -s plan' },
    { commandArguments: ['missing.json'], expectedMessage: 'cannot read missing.json' },
    { commandArguments: ['package.json'], expectedMessage: 'must be an array of projects' },
  ])(
    'exits 1 with one line on stderr for $commandArguments',
    ({ commandArguments, expectedMessage }) => {
      const { status, stdout, stderr } = runPlanCommand(...commandArguments);

      expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
      expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedMessage)]);
    },
  );
});
