import {
  centreCamera,
  clampCamera,
  convertToSheetPoint,
  FIT_ZOOM_FACTOR,
  getVisibleRect,
  zoomCamera,
} from './camera';

const frame = { viewport: { width: 400, height: 600 }, sheet: { width: 2000, height: 1000 } };
const camera = { x: -500, y: -200, scale: 1 };
const focalPoint = { x: 100, y: 250 };

describe('zoomCamera', () => {
  it('keeps the sheet point under the focal point', () => {
    const zoomed = zoomCamera(camera, 2, focalPoint, frame);

    expect(convertToSheetPoint(focalPoint, zoomed)).toEqual({ x: 600, y: 450 });
  });

  it('limits the scale to 3', () => {
    expect(zoomCamera(camera, 100, focalPoint, frame).scale).toBe(3);
  });

  it('centres the whole sheet for FIT_ZOOM_FACTOR', () => {
    const fitted = zoomCamera(camera, FIT_ZOOM_FACTOR, focalPoint, frame);

    expect(fitted).toEqual({ x: 0, y: 200, scale: 0.2 });
  });
});

describe('clampCamera', () => {
  it('keeps the sheet within 48 pt of the viewport’s edges', () => {
    expect(clampCamera({ x: 900, y: -9000, scale: 1 }, frame)).toEqual({
      x: 48,
      y: -448,
      scale: 1,
    });
  });
});

describe('centreCamera', () => {
  it('puts the sheet point at the centre of the visible rectangle', () => {
    const centred = centreCamera({ x: 1000, y: 500 }, 2, frame);

    expect(getVisibleRect(centred, frame.viewport)).toEqual({
      x: 900,
      y: 350,
      width: 200,
      height: 300,
    });
  });
});
