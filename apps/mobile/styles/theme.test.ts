import { palettes } from './theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(Object.entries(palettes))('%s text has a contrast of 4.5 on its grounds', (_, palette) => {
  const tones = Object.values(palette.tones);
  const inks = [palette.text, palette.textSoft, palette.primaryText, ...tones.map(({ text }) => text)];
  const grounds = [palette.background, palette.surface, palette.muted, palette.tint];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...tones.map(({ text, fill }) => [text, fill]),
    [palette.onPrimary, palette.primary],
  ];
  const contrast = (pair: string[]) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
