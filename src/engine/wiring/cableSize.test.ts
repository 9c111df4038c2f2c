import { createDcLoad, selectCableSize } from './cableSize';

const MULTIPLUS_3000_CABLES = [
  { maxLengthM: 5, crossSectionMm2: 50, conductorCount: 2 },
  { maxLengthM: 10, crossSectionMm2: 70, conductorCount: 2 },
];

describe('selectCableSize', () => {
  it.each([
    ['minimumSize', 1.5, { load: createDcLoad(1), lengthM: 1, minAmpacityA: 3 }],
    ['voltageDrop', 6, { load: createDcLoad(10), lengthM: 5, minAmpacityA: 15 }],
    ['ampacity', 25, { load: createDcLoad(100), lengthM: 1, minAmpacityA: 125 }],
    ['ampacity', 2.5, { load: createDcLoad(1, 0.7), lengthM: 1, minAmpacityA: 15 }],
  ])('reports %s as the limit that sets %d mm²', (gaugeLimit, gaugeMm2, requirement) => {
    expect(selectCableSize(requirement)).toMatchObject({ gaugeMm2, gaugeLimit });
  });

  it('uses the maker’s two conductors although one would carry the fuse', () => {
    const size = selectCableSize({
      load: createDcLoad(232),
      lengthM: 1,
      minAmpacityA: 400,
      makerCables: MULTIPLUS_3000_CABLES,
      allowsPair: true,
    });

    expect(size).toMatchObject({ gaugeMm2: 50, conductorCount: 2, gaugeLimit: 'makerMinimum' });
  });

  it('applies the maker’s last row beyond its longest length', () => {
    const size = selectCableSize({
      load: createDcLoad(10),
      lengthM: 12,
      minAmpacityA: 15,
      makerCables: MULTIPLUS_3000_CABLES,
      allowsPair: true,
    });

    expect(size).toMatchObject({ gaugeMm2: 70, conductorCount: 2 });
  });

  it('uses two conductors only above the largest single size', () => {
    const sizes = [400, 500].map((minAmpacityA) =>
      selectCableSize({ load: createDcLoad(300), lengthM: 1, minAmpacityA, allowsPair: true }),
    );

    expect(sizes).toMatchObject([
      { gaugeMm2: 120, conductorCount: 1 },
      { gaugeMm2: 70, conductorCount: 2 },
    ]);
  });

  it('names the longest length that fits when the drop is too large', () => {
    const size = selectCableSize({ load: createDcLoad(100), lengthM: 14, minAmpacityA: 125 });

    // 0.03 × 12.8 V × 120 mm² ÷ (0.0172 × 2 × 100 A) = 13.39 m
    expect(size).toMatchObject({
      gaugeMm2: null,
      fault: { remedy: 'Shorten this run to 13.3 m or less.' },
    });
  });

  it('blames the current when no cable carries the fuse', () => {
    const size = selectCableSize({ load: createDcLoad(240, 0.7), lengthM: 1, minAmpacityA: 300 });

    expect(size.fault.cause).toContain('draws 240 A');
  });
});
