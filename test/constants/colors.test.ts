import { type ColorName, DARK_COLORS, LIGHT_COLORS, PAIN_COLORS } from '../../src/constants/colors';

const MIN_CONTRAST_RATIO = 4.5;

const SURFACES: ColorName[] = ['background', 'card', 'inset', 'selected', 'footer'];
const FILLS: ColorName[] = ['warningFill', 'dangerFill', 'doseFill'];

/** Each text colour with every background that it may be drawn on. */
const BACKGROUNDS_BY_TEXT: [ColorName, ColorName[]][] = [
  ['text', [...SURFACES, ...FILLS, 'headerStart', 'headerEnd']],
  ['textSecondary', [...SURFACES, ...FILLS]],
  ['accent', [...SURFACES, ...FILLS]],
  ['onAccent', ['accent', 'primaryStart', 'primaryEnd']],
  ['headerTextSecondary', ['headerStart', 'headerEnd']],
  ['warning', [...SURFACES, 'warningFill']],
  ['danger', [...SURFACES, 'dangerFill']],
  ['dose', [...SURFACES, 'doseFill']],
  ['background', ['text']],
];

const TOKEN_PAIRS = BACKGROUNDS_BY_TEXT.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => ({ text, background })),
);

/** The relative luminance of an opaque `#RRGGBB` colour, as WCAG 2 defines it. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_theme, palette) => {
  it.each(TOKEN_PAIRS)('keeps $text on $background at 4.5:1', ({ text, background }) => {
    expect(computeContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

it.each(Object.entries(PAIN_COLORS))('keeps the digit of pain %s at 4.5:1', (_level, colors) => {
  expect(computeContrastRatio(colors.text, colors.fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it('fails #777777 on white, the darkest grey under 4.5:1', () => {
  expect(computeContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});
