import { THEMES } from '@/constants/theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function below(minimum: number, pairs: string[][]) {
  return pairs.filter((pair) => {
    const [dark, light] = pair.map(luminance).sort((one, other) => one - other);
    return (light + 0.05) / (dark + 0.05) < minimum;
  });
}

const across = (inks: string[], grounds: string[]) =>
  inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

describe.each(Object.values(THEMES))('the $mode theme', ({ colors }) => {
  const { onFill, ...inks } = colors.text;
  const grounds = [colors.page, colors.chrome, colors.card];

  it('keeps text at 4.5 to 1', () => {
    const pairs = [
      ...across(Object.values(inks), grounds),
      ...across([onFill], Object.values(colors.fill)),
      ...across([inks.plain, colors.bubble.time], [colors.bubble.own, colors.bubble.other]),
      ...Object.entries(colors.tint).map(([accent, tint]) => [inks[accent], tint]),
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  it('keeps dots, outlines and marks at 3 to 1', () => {
    const pairs = [
      ...across([...Object.values(colors.dot), colors.outline], grounds),
      ...across([colors.bubble.readMark, colors.bubble.failedMark], [colors.bubble.own]),
    ];
    expect(below(3, pairs)).toEqual([]);
  });
});
