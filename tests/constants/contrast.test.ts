import { colors, textStyles, tones } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [light, dark] = [luminance(one), luminance(other)].sort((a, b) => b - a);
  return (light + 0.05) / (dark + 0.05);
}

const grounds = [colors.card, colors.page, colors.fill];
const tints = Object.values(tones).map((tone) => tone.tint);
const textColors = [...new Set(Object.values(textStyles).map((style) => style.color))];

const textPairs = [
  ...textColors.flatMap((ink) => [...grounds, ...tints].map((ground) => [ink, ground])),
  ...grounds.map((ground) => [colors.hint, ground]),
  ...Object.values(tones).flatMap(({ ink, tint }) => [...grounds, tint].map((ground) => [ink, ground])),
  [colors.onAccent, colors.accent],
  [colors.onAccent, tones.danger.ink],
];

test('the measure gives the WCAG figure for black on white', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('every text colour has a contrast of 4.5 on what it is drawn on', () => {
  expect(textPairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});

test("an input's edge has a contrast of 3 on a card and on the page", () => {
  expect(contrast(colors.inputEdge, colors.card)).toBeGreaterThanOrEqual(3);
  expect(contrast(colors.inputEdge, colors.page)).toBeGreaterThanOrEqual(3);
});
