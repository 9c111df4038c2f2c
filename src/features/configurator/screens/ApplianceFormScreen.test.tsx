import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_CUSTOM_APPLIANCE_COUNT } from '@/engine/appliances/applianceEdits';
import type { Appliance } from '@/engine/project/appliance.schema';
import { buildAppliance, buildKettle, buildStandardAppliance } from '@/engine/testing/buildProject';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { renderProjectScreen } from '@/testing/renderProjectScreen';

function renderNewForm() {
  return renderProjectScreen('ApplianceForm', { appliances: [] });
}

function renderEditForm(appliance: Appliance) {
  return renderProjectScreen(
    'ApplianceForm',
    { appliances: [appliance] },
    { applianceId: appliance.id },
  );
}

describe('ApplianceFormScreen', () => {
  it('adds an enabled custom appliance', async () => {
    const { getProject } = await renderNewForm();

    await fillField('Name', ' Kettle ');
    await fillField('Power in watts', '2,000');
    await pressControl('radio', 'Minutes');
    await fillField('Minutes per day', '12');
    await pressControl('radio', /230 V AC/);
    await pressButton('Add appliance');

    expect(getProject().appliances).toEqual([{ ...buildKettle(), id: expect.any(String) }]);
  });

  it('shows an error for each empty required field', async () => {
    await renderNewForm();

    await pressButton('Add appliance');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter a name',
      'Enter a power between 1 and 5,000 W',
      'Enter a time between 0 and 24 hours',
    ]);
  });

  it('previews the daily energy of the typed figures', async () => {
    await renderEditForm(buildAppliance({ hoursPerDay: 2 }));

    await fillField('Power in watts', '75');

    expect(screen.getByText('150 Wh')).toBeOnTheScreen();
  });

  it.each([
    ['Only on hookup', { hookupOnly: true }],
    ['Used on its own', { mutuallyExclusive: false }],
    ['Increase quantity', { qty: 2 }],
  ])('saves a press of "%s"', async (label, expectedChanges) => {
    const { getProject } = await renderEditForm(buildKettle());

    fireEvent.press(screen.getByLabelText(label));
    await pressButton('Save');

    expect(getProject().appliances).toEqual([buildKettle(expectedChanges)]);
  });

  it('ignores an invalid surge factor once the supply is DC', async () => {
    const { getProject } = await renderEditForm(buildKettle());

    await fillField(/Start-up surge/, '99');
    await pressControl('radio', /12 V DC/);
    await pressButton('Save');

    expect(getProject().appliances).toEqual([buildKettle({ kind: 'DC' })]);
  });

  it('resets a standard appliance to its typical figures', async () => {
    const { getProject } = await renderEditForm(
      buildStandardAppliance('dieselHeater', { watts: 90 }),
    );

    await pressButton('Reset to typical figures');
    await pressButton('Save');

    expect(getProject().appliances).toEqual([buildStandardAppliance('dieselHeater')]);
  });

  it('deletes a custom appliance', async () => {
    const { getProject } = await renderEditForm(buildKettle());

    await pressButton('Delete appliance');

    expect(getProject().appliances).toEqual([]);
  });

  it('restores a deleted appliance on Undo', async () => {
    const { getProject } = await renderEditForm(buildKettle());

    await pressButton('Delete appliance');
    await pressButton('Undo');

    expect(getProject().appliances).toEqual([buildKettle()]);
  });

  it('keeps typed text when discarding is cancelled', async () => {
    await renderNewForm();
    await fillField('Name', 'Ice maker');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Ice maker')).toBeOnTheScreen();
  });

  it('closes when discarding is confirmed', async () => {
    const { navigation } = await renderNewForm();
    await fillField('Name', 'Ice maker');

    await pressButton('Close');
    await pressButton('Discard');

    expect(navigation.getCurrentRoute()?.name).toBe('Builds');
  });

  it('names the limit instead of opening a new form in a full project', async () => {
    const appliances = Array.from({ length: MAX_CUSTOM_APPLIANCE_COUNT }, (_, index) =>
      buildAppliance({ id: `custom-${index}`, enabled: false }),
    );

    await renderProjectScreen('ApplianceForm', { appliances });

    expect(screen.getByText(/up to 200 appliances/)).toBeOnTheScreen();
  });

  it('reports an unknown applianceId', async () => {
    await renderProjectScreen('ApplianceForm', {}, { applianceId: 'constructor' });

    expect(screen.getByText('This appliance has been deleted')).toBeOnTheScreen();
  });
});
