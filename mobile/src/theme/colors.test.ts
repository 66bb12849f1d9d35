import { describe, expect, test } from 'vitest';
import { applyOpacity, COLORS, getToneColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(color: string) {
  return color.match(/\w\w/g)!.map((channel) => parseInt(channel, 16) / 255);
}

/** Returns the WCAG relative luminance of `color` composited over the opaque `backdrop`. */
function getLuminance(color: string, backdrop: string) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = channels[index]! * alpha + parseChannels(backdrop)[index]! * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(foreground: string, background: string, backdrop: string) {
  const luminances = [foreground, background].map((color) => getLuminance(color, backdrop) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('applyOpacity replaces the alpha channel', () => {
  expect(applyOpacity('#7fd4f5', 0.4)).toBe('#7fd4f566');
  expect(applyOpacity('#ffffff14', 0)).toBe('#ffffff00');
});

describe.each(Object.entries(COLORS))('the %s palette', (_scheme, colors) => {
  test.each(['neutral', 'accent', 'warning', 'danger', 'success'] as const)(
    'text on the %s tone meets WCAG AA',
    (tone) => {
      const { foreground, backgroundColor } = getToneColors(colors, tone);
      for (const backdrop of [colors.background, colors.surface]) {
        for (const textColor of [colors[foreground], colors.textSecondary]) {
          expect(getContrastRatio(textColor, backgroundColor, backdrop)).toBeGreaterThanOrEqual(
            MIN_CONTRAST_RATIO,
          );
        }
      }
    },
  );
});
