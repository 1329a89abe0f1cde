import {BUTTON_VARIANTS} from '../../src/components/Button';
import {TONES} from '../../src/components/Tag';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';

const COLOR_PAIRS = [...Object.entries(TONES), ...Object.entries(BUTTON_VARIANTS)].filter(
  ([, {background}]) => background !== null,
);

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), 'hex'), byte => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_themeName, colors) => {
  it.each(COLOR_PAIRS)('%s text has a contrast of 4.5', (_name, {foreground, background}) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
