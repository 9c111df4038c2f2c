import { estimateTextWidth, wrapText } from './textFit';

const box = { fontSize: 14, maxWidth: 120, maxLineCount: 2 };

describe('wrapText', () => {
  it('keeps a text that fits on one line', () => {
    expect(wrapText('Water pump', box)).toEqual(['Water pump']);
  });

  it('breaks at the last space that fits', () => {
    expect(wrapText('Water tank frost heater', box)).toEqual(['Water tank frost', 'heater']);
  });

  it('ends the last line in an ellipsis when maxLineCount is exceeded', () => {
    expect(wrapText('W'.repeat(60), box)).toEqual(['WWWWWWWW', 'WWWWWWW…']);
  });

  it('does not split a surrogate pair', () => {
    expect(wrapText('🚐'.repeat(6), box)).toEqual(['🚐🚐🚐🚐', '🚐🚐']);
  });

  it('returns no line for an empty text', () => {
    expect(wrapText('', box)).toEqual([]);
  });
});

describe('estimateTextWidth', () => {
  it('counts a full em for a character outside its table', () => {
    expect(estimateTextWidth('冷蔵庫', 10)).toBe(30);
  });
});
