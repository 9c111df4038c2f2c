import { LIMITS } from '@/engine/project/limits';

import { createNumberInputSchema } from './numberInput.schema';

const areaSchema = createNumberInputSchema({
  range: LIMITS.roofAreaM2,
  subject: 'an area',
  unit: 'm²',
});
const powerSchema = createNumberInputSchema({
  range: LIMITS.applianceWatts,
  subject: 'a power',
  unit: 'W',
});
const dayCountSchema = createNumberInputSchema({
  range: LIMITS.tripDays,
  subject: 'a number of days',
  integer: true,
});

function getMessage(schema: typeof areaSchema, text: string) {
  return schema.safeParse(text).error?.issues[0]?.message;
}

describe('createNumberInputSchema', () => {
  it.each(['0', '12'])('accepts the limit %s', (text) => {
    expect(areaSchema.parse(text)).toBe(Number(text));
  });

  it.each(['2,5 m²', '2.5m2', ' 2.5 M2 '])('ignores the unit in "%s"', (text) => {
    expect(areaSchema.parse(text)).toBe(2.5);
  });

  it('reads a comma before three digits as thousands', () => {
    expect(powerSchema.parse('1,200')).toBe(1200);
  });

  it('reads a point before three digits as decimals when thousands are out of range', () => {
    expect(areaSchema.parse('2.500')).toBe(2.5);
  });

  it.each(['', '12.1', '-1'])('names the range for "%s"', (text) => {
    expect(getMessage(areaSchema, text)).toBe('Enter an area between 0 and 12 m²');
  });

  it('rejects a different unit', () => {
    expect(getMessage(powerSchema, '2 kW')).toBe(
      'Use digits only: enter a power between 1 and 5,000 W',
    );
  });

  it('names both readings when a point could mark thousands', () => {
    expect(getMessage(powerSchema, '1.200')).toBe(
      'That could mean 1.2 or 1200. Type the one you mean',
    );
  });

  it('names both readings when only a decimal comma is in range', () => {
    expect(getMessage(areaSchema, '2,500')).toBe(
      'That could mean 2500 or 2.5. Type the one you mean',
    );
  });

  it('rejects a fraction in an integer field', () => {
    expect(getMessage(dayCountSchema, '2.5')).toBe('Enter a whole number between 1 and 365');
  });
});
