import vectors from '../../../server/tests/pricing_vectors.json';
import { calculateIncludedVatPence, findNextBulkTier, priceLine } from './linePrice';

describe('price vectors shared with the server', () => {
  it.each(vectors.lines)('$name', ({ qty, expected, ...item }) => {
    const { bulkTier, discountPence, totalPence } = priceLine(item, qty);

    expect({ discountPct: bulkTier?.pct ?? 0, discountPence, totalPence }).toEqual(expected);
  });

  it.each(vectors.vat)(
    'finds $expectedVatPence pence of VAT in $totalPence',
    ({ totalPence, expectedVatPence }) => {
      expect(calculateIncludedVatPence(totalPence)).toBe(expectedVatPence);
    },
  );
});

describe('findNextBulkTier', () => {
  const item = {
    unitPricePence: 100,
    bulkTiers: [
      { minQty: 10, pct: 10 },
      { minQty: 5, pct: 5 },
    ],
  };

  it.each([
    { qty: 4, expectedMinQty: 5 },
    { qty: 5, expectedMinQty: 10 },
    { qty: 10, expectedMinQty: undefined },
  ])('returns minQty $expectedMinQty for qty $qty', ({ qty, expectedMinQty }) => {
    expect(findNextBulkTier(item, qty)?.minQty).toBe(expectedMinQty);
  });
});
