import { screen, within } from '@testing-library/react-native';

import { buildKettle } from '@/engine/testing/buildProject';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderProjectScreen } from '@/testing/renderProjectScreen';

describe('ChoosePartScreen', () => {
  it('preselects the current part', async () => {
    await renderProjectScreen('ChoosePart', {}, { role: 'dcdcCharger' });

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Orion XS 12\/12-50A/);
  });

  it('stores the chosen part', async () => {
    const { getProject } = await renderProjectScreen('ChoosePart', {}, { role: 'battery' });

    await pressControl('radio', /Lithium NG 12.8V\/300Ah/);
    await pressButton('Use this part');

    expect(getProject().partChoices.battery).toMatchObject({ sku: 'BAT512130620', qty: 1 });
  });

  it('leaves the project unchanged when the current part is confirmed', async () => {
    const { project, getProject } = await renderProjectScreen(
      'ChoosePart',
      {},
      { role: 'battery' },
    );

    await pressButton('Use this part');

    expect(getProject()).toBe(project);
  });

  it('lists an inadequate part as unsafe', async () => {
    await renderProjectScreen('ChoosePart', { appliances: [buildKettle()] }, { role: 'inverter' });

    const unsafeGroup = within(screen.getByLabelText('Not safe in this plan'));

    expect(unsafeGroup.getByText('Inverter 12/3000 Smart')).toBeOnTheScreen();
  });

  it('shows an empty state when the plan can use no part of the role', async () => {
    await renderProjectScreen('ChoosePart', { roofAreaM2: 0 }, { role: 'solarController' });

    expect(screen.getByText('Nothing in our range fits')).toBeOnTheScreen();
  });
});
