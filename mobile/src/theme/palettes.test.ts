import { ACCENTS, CHILD_COLORS, THEMES } from '@newsletter/shared';
import { colorsOf, inkOn, luminance, signInColorsOf, wash } from './palettes';

const AA = 4.5;
const channel = (color: string, at: number) => parseInt(color.slice(1 + at * 2, 3 + at * 2) || 'ff', 16);

function over(top: string, bottom: string) {
  const alpha = channel(top, 3) / 255;
  const mixed = [0, 1, 2].map((at) =>
    Math.round(channel(top, at) * alpha + channel(bottom, at) * (1 - alpha)),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function contrast(a: string, b: string) {
  const [lighter, darker] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (lighter + 0.05) / (darker + 0.05);
}

const tooFaint = (pairs: string[][]) =>
  pairs
    .filter(([ink, ground]) => contrast(ink, ground) < AA)
    .map(([ink, ground]) => `${ink} on ${ground}: ${contrast(ink, ground).toFixed(2)}`);

function hueOf(color: string) {
  const [r, g, b] = [0, 1, 2].map((at) => channel(color, at));
  return ((Math.atan2(Math.sqrt(3) * (g - b), 2 * r - g - b) * 180) / Math.PI + 360) % 360;
}

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(THEMES.flatMap((theme) => ACCENTS.map((accent) => [theme, accent] as const)))(
  '%s with %s',
  (theme, accent) => {
    test('all text meets WCAG AA', () => {
      const colors = colorsOf(theme, accent);
      const { page, card, raised, text, muted, onFill } = colors;
      const hues = [
        colors.accent,
        colors.danger,
        colors.success,
        colors.warning,
        muted,
        ...Object.values(colors.kinds),
      ];
      expect(
        tooFaint([
          ...[text, ...hues].flatMap((ink) => [page, card, raised].map((ground) => [ink, ground])),
          ...hues.flatMap((hue) =>
            [page, card].flatMap((ground) => [hue, text, muted].map((ink) => [ink, over(wash(hue), ground)])),
          ),
          [onFill, colors.accentFill],
          [onFill, colors.dangerFill],
        ]),
      ).toEqual([]);
    });

    test('sign-in text meets WCAG AA', () => {
      const { page, card, text, muted, danger, onFill, accentFill } = signInColorsOf(theme, accent);
      const onGrounds = [text, muted, danger].flatMap((ink) =>
        [page, over(card, page)].map((ground) => [ink, ground]),
      );
      expect(
        tooFaint([
          ...onGrounds,
          [text, over(wash(text), page)],
          [text, over(wash(danger), page)],
          [onFill, accentFill],
        ]),
      ).toEqual([]);
    });

    test('the kinds’ marks stay blue, orange and green, and stand out from the page', () => {
      const { marks, page } = colorsOf(theme, accent);
      const { announcement, needs_check, user_added } = marks;
      expect(Object.values(marks).filter((mark) => contrast(mark, page) < 3)).toEqual([]);
      expect(Math.abs(hueOf(announcement) - 212)).toBeLessThan(15);
      expect(Math.abs(hueOf(needs_check) - 30)).toBeLessThan(15);
      expect(Math.abs(hueOf(user_added) - 120)).toBeLessThan(15);
    });
  },
);

test('a large initial meets WCAG AA on every child’s colour', () => {
  expect(CHILD_COLORS.filter((color) => contrast(inkOn(color), color) < 3)).toEqual([]);
});
