import { colors } from './colors';
import { tones } from './tones';

const MIN_CONTRAST_RATIO = 4.5;

function getLinearChannel(hexColor: string, offset: number) {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrastRatio(lighterColor: string, darkerColor: string) {
  return (getLuminance(lighterColor) + 0.05) / (getLuminance(darkerColor) + 0.05);
}

test.each(Object.values(tones))('$main has 4.5:1 contrast on the lightest surface', ({ main }) => {
  expect(getContrastRatio(colors[main], colors.selected)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each(Object.values(tones))('$onMain has 4.5:1 contrast on $main', ({ main, onMain }) => {
  expect(getContrastRatio(colors[main], colors[onMain])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each(['nightAccent', 'nightText', 'nightSuccess', 'nightDanger'] as const)(
  '%s has 4.5:1 contrast on black',
  (colorName) => {
    expect(getContrastRatio(colors[colorName], colors.black)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
