import { panTransform, scaleTransform } from '../lib/zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };
const UNZOOMED = { scale: 1, x: 0, y: 0 };

test('the content under the focus stays under it', () => {
  const focus = { x: 300, y: 200 };
  expect(scaleTransform(UNZOOMED, 2, focus, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 200 });
});

test('the scale stops at 6', () => {
  expect(scaleTransform(UNZOOMED, 100, CENTER, VIEWPORT).scale).toBe(6);
});

test('zooming out fully centers the content', () => {
  const { scale, x, y } = scaleTransform({ scale: 3, x: 150, y: 90 }, 0.1, CENTER, VIEWPORT);
  expect([scale, Math.hypot(x, y)]).toEqual([1, 0]);
});

test('panning stops at the edges of the content', () => {
  const transform = panTransform({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, VIEWPORT);
  expect(transform).toEqual({ scale: 2, x: 200, y: -400 });
});
