import { applyPan, applyScale, NO_ZOOM } from './zoom';

const SIZE = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('keeps the focal point stationary while scaling', () => {
  expect(applyScale(NO_ZOOM, 2, { x: 100, y: 400 }, SIZE)).toEqual({ scale: 2, x: 100, y: 0 });
});

it.each([
  [0.2, 1],
  [50, 6],
])('limits a factor of %d to the scale %d', (factor, expectedScale) => {
  expect(applyScale(NO_ZOOM, factor, CENTER, SIZE).scale).toBe(expectedScale);
});

it("stops a pan at the content's edge", () => {
  const zoom = applyPan({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, SIZE);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -400 });
});
