import { describe, expect, test } from 'vitest';
import { darkTheme, lightTheme, typeScale, type Tone } from '../../app/constants/tokens';

/** WCAG 2's relative luminance. */
function luminance(hex: string): number {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(a: string, b: string): number {
  const [one, other] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(one / other, other / one);
}

const below = (least: number, inks: string[], grounds: string[]) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => contrast(ink, ground) < least).map((ground) => `${ink} on ${ground}`),
  );

test('the measure agrees with published ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, tints }) => {
  const tones = Object.keys(tints) as Tone[];
  const grounds = [colors.background, colors.surface, colors.card];

  test('plain and muted text reads on every ground and tint', () => {
    expect(below(4.5, [colors.text, colors.muted], [...grounds, ...Object.values(tints)])).toEqual([]);
  });

  test('each tone reads on every ground and on its own tint', () => {
    expect(tones.flatMap((tone) => below(4.5, [colors[tone]], [...grounds, tints[tone]]))).toEqual([]);
  });

  test('a plain button reads on every tint, as in a banner', () => {
    expect(below(4.5, [colors.orange], Object.values(tints))).toEqual([]);
  });

  test('labels read on filled buttons, and a field’s edge can be seen', () => {
    expect(below(4.5, [colors.onBrand], [colors.brand])).toEqual([]);
    expect(below(4.5, [colors.onAssistant], [colors.assistant])).toEqual([]);
    expect(below(3, [colors.outline], grounds)).toEqual([]);
  });
});

test('no text is smaller than 12', () => {
  expect(Object.values(typeScale).filter(({ fontSize }) => fontSize < 12)).toEqual([]);
});
