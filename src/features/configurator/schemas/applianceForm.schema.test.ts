import { DEFAULT_APPLIANCES } from '@/engine/appliances/standardAppliances';
import { buildAppliance } from '@/engine/testing/buildProject';

import { applianceFormSchema, createApplianceInput } from './applianceForm.schema';

const validInput = createApplianceInput(buildAppliance());

describe('applianceFormSchema', () => {
  it('preserves every standard appliance through an unedited form', () => {
    for (const appliance of DEFAULT_APPLIANCES.mild.values()) {
      const output = applianceFormSchema.parse(createApplianceInput(appliance));

      expect(appliance).toMatchObject(output);
    }
  });

  it.each([
    [0.2, { unit: 'minutes', amount: '12' }],
    [1.5, { unit: 'hours', amount: '1.5' }],
    [100 / 60, { unit: 'minutes', amount: '100' }],
  ])('shows %d hours as %j', (hoursPerDay, expectedInput) => {
    expect(createApplianceInput(buildAppliance({ hoursPerDay })).hoursPerDay).toEqual(
      expectedInput,
    );
  });

  it.each([
    [{ name: '  ' }, 'Enter a name'],
    [{ name: 'x'.repeat(61) }, 'Use 60 characters or fewer'],
    [{ watts: '0' }, 'Enter a power between 1 and 5,000 W'],
    [{ watts: '5001' }, 'Enter a power between 1 and 5,000 W'],
    [{ hoursPerDay: { unit: 'hours', amount: '24.5' } }, 'Enter a time between 0 and 24 hours'],
    [
      { hoursPerDay: { unit: 'minutes', amount: '1441' } },
      'Enter a time between 0 and 1,440 minutes',
    ],
    [{ surgeFactor: '0.5' }, 'Enter a number between 1 and 10'],
  ])('rejects %j', (overrides, expectedMessage) => {
    const { error } = applianceFormSchema.safeParse({ ...validInput, ...overrides });

    expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });
});
