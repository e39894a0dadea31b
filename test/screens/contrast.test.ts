import { THEMES } from '../../src/constants/themes';

const MIN_TEXT_CONTRAST = 4.5;
const BANDS = ['mild', 'moderate', 'severe'] as const;
const TONES = ['text', 'muted', 'goldText', 'danger', ...BANDS] as const;
const SURFACES = ['page', 'card', 'raised', 'selected'] as const;

interface ColorPair {
  text: string;
  fill: string;
}

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string): number {
  if (!/^#[\dA-F]{6}$/i.test(color)) throw new Error(`Expected a #RRGGBB colour, got ${color}.`);
  function readLinearChannel(offset: number): number {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return (
    0.2126 * readLinearChannel(1) + 0.7152 * readLinearChannel(3) + 0.0722 * readLinearChannel(5)
  );
}

function computeContrast({ text, fill }: ColorPair): number {
  const luminances = [computeLuminance(text), computeLuminance(fill)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const hasLowContrast = (pair: ColorPair) => computeContrast(pair) < MIN_TEXT_CONTRAST;

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#0000FF', 8.59],
])('computes the reference contrast of %s on white, %d', (text, expected) => {
  expect(computeContrast({ text, fill: '#FFFFFF' })).toBeCloseTo(expected);
});

describe.each(Object.entries(THEMES))('the %s theme has 4.5:1', (_, { colors, bands, heat }) => {
  it.each(SURFACES)('for every text colour on %s', (surface) => {
    const pairs = TONES.map((tone) => ({ text: colors[tone], fill: colors[surface] }));
    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('on the primary button', () => {
    const contrast = computeContrast({ text: colors.onPrimary, fill: colors.primary });
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('in every severity badge', () => {
    const pairs = BANDS.map((band) => {
      const { backgroundColor } = bands[band];
      const fill = backgroundColor === 'transparent' ? colors.card : backgroundColor;
      return { text: colors[band], fill };
    });
    expect(pairs.filter(hasLowContrast)).toEqual([]);
  });

  it('in every heat-map cell', () => {
    expect(Object.values(heat).filter(hasLowContrast)).toEqual([]);
  });
});
