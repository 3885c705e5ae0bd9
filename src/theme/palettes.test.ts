import { CONDITIONS } from '../lib/weather/condition';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';
import { TONES } from './tones';

/** How far the sky has faded to the background below the header, where secondary text starts. */
const SKY_FADE_AT_TEXT = 0.25;

function parseChannels(color: string) {
  return [...Buffer.from(color.slice(1), 'hex')];
}

function blendColors(from: string, to: string, fraction: number) {
  const channels = parseChannels(from).map(
    (value, index) => value + (parseChannels(to)[index] - value) * fraction,
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** WCAG relative luminance. */
function getLuminance(color: string) {
  const [red, green, blue] = parseChannels(color)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  it.each(Object.entries(TONES))('has a contrast of 4.5 for the %s tone', (_, { fill, color }) => {
    expect(getContrast(palette[color], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['text', 'secondaryText', 'accent', 'warning', 'danger'])(
    'has a contrast of 4.5 for %s on every surface',
    (color) => {
      const contrasts = ['background', 'surface', 'fill', 'accentFill'].map((surface) =>
        getContrast(palette[color], palette[surface]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(CONDITIONS)('has a contrast of 4.5 for secondary text on the %s sky', (condition) => {
    expect(
      getContrast(
        palette.secondaryText,
        blendColors(palette.skies[condition], palette.background, SKY_FADE_AT_TEXT),
      ),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(CONDITIONS)('has a contrast of 3 for the %s icon', (condition) => {
    expect(
      getContrast(palette.onConditions[condition], palette.conditions[condition]),
    ).toBeGreaterThanOrEqual(3);
  });
});
