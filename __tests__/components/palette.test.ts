import { createPalette, IMAGE_SCRIM_OPACITY } from '../../src/components/theme/palette';
import { BACKGROUND_COLOR_NAMES } from '../../src/services/settings/settings';

const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'destructive'];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestTextContrast(palette, backgroundChannels) {
  const background = getLuminance(backgroundChannels) + 0.05;
  const ratios = TEXT_COLORS.map((name) => {
    const text = getLuminance(parseChannels(palette[name])) + 0.05;
    return Math.max(text / background, background / text);
  });
  return Math.min(...ratios);
}

describe.each(['light', 'dark'])('%s text has a contrast of 4.5', (colorScheme) => {
  test.each(BACKGROUND_COLOR_NAMES)('on the %s background', (name) => {
    const palette = createPalette(colorScheme, name);

    expect(getLowestTextContrast(palette, parseChannels(palette.background))).toBeGreaterThan(4.5);
  });

  test.each([
    ['black', 0],
    ['white', 1],
  ])('over a %s image', (_name, imageChannel) => {
    const palette = createPalette(colorScheme, 'image');
    const blendedChannels = parseChannels(palette.background).map(
      (channel) => channel * IMAGE_SCRIM_OPACITY + imageChannel * (1 - IMAGE_SCRIM_OPACITY),
    );

    expect(getLowestTextContrast(palette, blendedChannels)).toBeGreaterThan(4.5);
  });
});
