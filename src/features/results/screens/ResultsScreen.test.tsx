import { screen } from '@testing-library/react-native';

import { formatPence } from '@/engine/format';
import { customBatterySchema } from '@/engine/project/partChoice.schema';
import { findSavings } from '@/engine/savings/findSavings';
import { buildKettle } from '@/engine/testing/buildProject';
import { buildProjectCart } from '@/engine/testing/planHelpers';
import { testCatalogue } from '@/engine/testing/testCatalogue';
import { createPaidOverrides } from '@/testing/cartProjects';
import { pressButton } from '@/testing/interactions';
import { renderProjectScreen } from '@/testing/renderProjectScreen';

const CHECKS_PASSED_MESSAGE = 'Cables, fuses and parts all match up';

function renderWithInadequateBattery() {
  const battery = customBatterySchema.parse({
    source: 'custom',
    name: 'Old battery',
    capacityAh: 100,
    maxDischargeA: 100,
    maxChargeA: 50,
  });
  return renderProjectScreen('Results', { appliances: [buildKettle()], partChoices: { battery } });
}

async function applyLargestSaving() {
  const app = await renderProjectScreen('Results', { cooking: 'induction' });
  const saving = findSavings(app.project, testCatalogue)[0]!;
  await pressButton(`Apply: ${saving.title}`);
  return { ...app, saving };
}

describe('ResultsScreen', () => {
  it('shows the need against the rating', async () => {
    await renderProjectScreen('Results', { appliances: [buildKettle()] });

    expect(screen.getByText('You need 2,500 W')).toBeOnTheScreen();
  });

  it('states that the plan is not a certificate and that mains work needs inspection', async () => {
    await renderProjectScreen('Results');

    expect(screen.getByText('This plan is not a certificate')).toBeOnTheScreen();
    expect(screen.getByText(/electrician inspect and test all mains/)).toBeOnTheScreen();
  });

  it('explains the absence of an inverter', async () => {
    await renderProjectScreen('Results');

    expect(screen.getByText('No inverter needed')).toBeOnTheScreen();
  });

  it('states the driving time when the roof limits solar', async () => {
    await renderProjectScreen('Results', { usage: 'fulltime', roofAreaM2: 1 });

    expect(screen.getByText('Roof limits solar; charging relies on alternator')).toBeOnTheScreen();
    expect(screen.getByText(/of driving a day/)).toBeOnTheScreen();
  });

  it('shows the calculation of a pressed component', async () => {
    await renderProjectScreen('Results');

    await pressButton(/Lithium SuperPack/);

    expect(screen.getByText('How we worked it out')).toBeOnTheScreen();
  });

  it.each([
    ['Choose another', 'ChoosePart'],
    ['I already have this', 'OwnedPart'],
  ])('opens "%s" for the role of the component', async (label, expectedRoute) => {
    const { navigation } = await renderProjectScreen('Results');

    await pressButton(/Lithium SuperPack/);
    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: expectedRoute,
      params: { role: 'battery' },
    });
  });

  it('does not report passed checks while there is an error', async () => {
    await renderWithInadequateBattery();

    expect(screen.getByText('Needs a fix')).toBeOnTheScreen();
    expect(screen.queryByText(CHECKS_PASSED_MESSAGE)).toBeNull();
  });

  it('shows a warning above the passed checks', async () => {
    await renderProjectScreen('Results', { usage: 'fulltime', roofAreaM2: 1 });

    const [firstNotice] = screen.getAllByText(/^Roof limits solar|all match up$/);

    expect(firstNotice).toHaveTextContent(/^Roof limits solar/);
  });

  it('clears an error with its fix', async () => {
    await renderWithInadequateBattery();

    await pressButton(/^Switch to .*Lithium/);

    expect(screen.getByText(CHECKS_PASSED_MESSAGE)).toBeOnTheScreen();
  });

  it('states the cost of a fix before it is applied', async () => {
    const { project, getProject } = await renderWithInadequateBattery();
    const [remedyText] = screen.getByText(/The change below/).children;

    await pressButton(/^Switch to .*Lithium/);

    const costPence =
      buildProjectCart(getProject()).totalPence - buildProjectCart(project).totalPence;
    expect(remedyText).toContain(`adds ${formatPence(costPence)}.`);
  });

  it('returns an owned part to the recommendation', async () => {
    const { getProject } = await renderWithInadequateBattery();

    await pressButton(/Old battery/);
    await pressButton('Back to the recommendation');

    expect(getProject().partChoices).toEqual({});
  });

  it('lowers the total by the amount of an applied saving', async () => {
    const { project, getProject, saving } = await applyLargestSaving();

    expect(buildProjectCart(project).totalPence - buildProjectCart(getProject()).totalPence).toBe(
      saving.savingPence,
    );
  });

  it('reverts an applied saving on Undo', async () => {
    const { project, getProject } = await applyLargestSaving();

    await pressButton('Undo');

    expect(getProject()).toEqual(project);
  });

  it('has nothing left to buy after every part is paid for', async () => {
    await renderProjectScreen('Results', createPaidOverrides());

    expect(screen.getByText('£0')).toBeOnTheScreen();
  });

  it('includes errors in the shared text', async () => {
    const { services } = await renderWithInadequateBattery();

    await pressButton('Share your system');

    expect(services.sharing.shareText).toHaveBeenCalledWith({
      title: 'Highlands tourer',
      message: expect.stringContaining('Must fix: '),
    });
  });
});
