import { fireEvent, screen } from '@testing-library/react-native';

import { formatWholePounds } from '@/engine/format';
import { buildAppliance } from '@/engine/testing/buildProject';
import { buildProjectCart } from '@/engine/testing/planHelpers';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderProjectScreen } from '@/testing/renderProjectScreen';

function renderConfigurator() {
  return renderProjectScreen('Configurator', {
    appliances: [buildAppliance({ name: 'Projector', watts: 100, hoursPerDay: 10 })],
  });
}

function toggleFridge() {
  fireEvent.press(screen.getByRole('switch', { name: /^Fridge-freezer/ }));
}

describe('ConfiguratorScreen', () => {
  it('updates both figures of the energy bar on a toggle', async () => {
    await renderConfigurator();

    toggleFridge();

    expect(screen.getByLabelText('1,600 Wh each day')).toBeOnTheScreen();
    expect(screen.getByLabelText('400 Ah battery')).toBeOnTheScreen();
  });

  it('keeps the order of the rows after a toggle', async () => {
    await renderConfigurator();

    toggleFridge();

    const rowNames = screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);
    expect(rowNames.slice(0, 3)).toEqual([
      'Projector',
      'Compressor fridge (50 litres)',
      'Fridge-freezer (90-130 litres)',
    ]);
  });

  it('updates the energy bar when hours change', async () => {
    await renderConfigurator();

    await pressButton('Increase daily use of Projector');

    expect(screen.getByLabelText('1,100 Wh each day')).toBeOnTheScreen();
  });

  it('reprices another tier after a toggle', async () => {
    const { getProject } = await renderConfigurator();

    toggleFridge();

    const { totalPence } = buildProjectCart({ ...getProject(), systemTier: 'budget' });
    expect(await screen.findByText(formatWholePounds(totalPence))).toBeOnTheScreen();
  });

  it('stores the system tier', async () => {
    const { getProject } = await renderConfigurator();

    await pressControl('radio', /Top-spec/);

    expect(getProject().systemTier).toBe('topspec');
  });

  it('stores the monitor tier', async () => {
    const { getProject } = await renderConfigurator();

    await pressControl('radio', 'Touchscreen');

    expect(getProject().monitorTier).toBe('touchscreen');
  });

  it('lists only the selected group', async () => {
    await renderConfigurator();

    await pressControl('radio', 'Work');

    expect(screen.getByLabelText('Starlink Mini')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Projector')).toBeNull();
  });

  it('opens the form of a pressed appliance', async () => {
    const { navigation } = await renderConfigurator();

    await pressButton(/^Edit Projector/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ApplianceForm',
      params: { applianceId: 'custom-1' },
    });
  });
});
