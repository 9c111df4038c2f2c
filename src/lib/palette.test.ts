import { colors, gradients, tones } from './palette';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

// axe cannot measure text on a gradient, so the darkest stop of each is listed here.
test.each([
  [colors.textMuted, gradients.background[1]],
  [colors.textMuted, gradients.highlight[0]],
  [colors.textMuted, colors.recessed],
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
])('%s on %s meets the WCAG AA contrast ratio', (foreground, background) => {
  const ratio = (calculateLuminance(background) + 0.05) / (calculateLuminance(foreground) + 0.05);

  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
