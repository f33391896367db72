import fc from 'fast-check';
import { stripOf } from './strip';

const PAGE = { width: 1545, height: 2000 };

test('a table row fits the card whole', () => {
  const { frame, mark } = stripOf({ left: 0.12, top: 0.4, right: 0.82, bottom: 0.42 }, PAGE, 300);
  expect(frame.width).toBeCloseTo(300);
  expect(mark.left + mark.width).toBeLessThanOrEqual(300);
});

test('a strip lies on the page, starts at its region, and never draws the print too small', () => {
  const span = fc
    .tuple(fc.nat(100), fc.nat(100))
    .map((ends) => ends.sort((a, b) => a - b).map((end) => end / 100));
  const pages = fc.constantFrom(PAGE, { width: 2000, height: 1400 }, { width: 400, height: 2000 });
  const property = fc.property(
    span,
    span,
    pages,
    fc.integer({ min: 260, max: 530 }),
    ([left, right], [top, bottom], page, space) => {
      const { frame, picture, mark } = stripOf({ left, top, right, bottom }, page, space);
      const gaps = [
        -picture.left,
        -picture.top,
        picture.left + picture.width - frame.width,
        picture.top + picture.height - frame.height,
        mark.left,
        mark.top,
        frame.width - mark.left - mark.width,
        Math.max(picture.width, picture.height) - 500,
      ];
      expect(Math.min(...gaps)).toBeGreaterThan(-0.001);
    },
  );
  fc.assert(property, { seed: 3 });
});
