import { FLOOR_PLANS } from '@/engine/vanLayout/floorPlan';

import { calculateCanvasGeometry } from './canvasGeometry';

it('fits a long van into the viewport', () => {
  expect(calculateCanvasGeometry(FLOOR_PLANS.long, 390, 460).canvasHeight).toBe(460);
});

it('keeps a minimum van length in a very short viewport', () => {
  expect(calculateCanvasGeometry(FLOOR_PLANS.long, 320, 150).length).toBe(300);
});
