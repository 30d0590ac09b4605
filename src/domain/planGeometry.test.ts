import {
  clampCamera,
  findImagePosition,
  fitSize,
  getZoomLevel,
  OVERVIEW_CAMERA,
  toViewportOffset,
  zoomCamera,
} from './planGeometry';

const layout = {
  viewport: { width: 400, height: 400 },
  image: { width: 400, height: 200 },
  panMargin: { width: 0, height: 0 },
};

it('fits an image without distorting it', () => {
  expect(fitSize({ width: 2000, height: 1000 }, layout.viewport)).toEqual({
    width: 400,
    height: 200,
  });
});

it('projects a position through the camera', () => {
  const camera = { x: 0.25, y: 0.25, zoom: 2 };

  expect(toViewportOffset({ x: 0.5, y: 0.5 }, camera, layout)).toEqual({
    x: 400,
    y: 300,
  });
});

it('finds the position under an offset when zoomed in', () => {
  const camera = { x: 0.25, y: 0.25, zoom: 4 };

  expect(findImagePosition({ x: 400, y: 100 }, camera, layout)).toEqual({
    x: 0.375,
    y: 0.125,
  });
});

it('finds no position beside the image', () => {
  expect(
    findImagePosition({ x: 200, y: 50 }, OVERVIEW_CAMERA, layout),
  ).toBeUndefined();
});

it('finds no position on a part of the image that is out of view', () => {
  const camera = { x: 0.5, y: 0.5, zoom: 8 };

  expect(findImagePosition({ x: 200, y: 450 }, camera, layout)).toBeUndefined();
});

it('keeps the position under the fingers fixed while zooming', () => {
  const camera = zoomCamera(OVERVIEW_CAMERA, 4, { x: 100, y: 150 }, layout);

  expect(toViewportOffset({ x: 0.25, y: 0.25 }, camera, layout)).toEqual({
    x: 100,
    y: 150,
  });
});

it('does not drift when pinching past the maximum zoom', () => {
  const camera = { x: 0.5, y: 0.5, zoom: 16 };

  expect(zoomCamera(camera, 2, { x: 0, y: 0 }, layout)).toEqual(camera);
});

it('stops panning at the edge of the image', () => {
  expect(clampCamera({ x: -1, y: 2, zoom: 4 }, layout)).toEqual({
    x: 0.125,
    y: 0.75,
    zoom: 4,
  });
});

it('lets a corner reach the centre when the margin is the whole viewport', () => {
  const crosshairLayout = { ...layout, panMargin: layout.viewport };

  expect(clampCamera({ x: -1, y: 2, zoom: 1 }, crosshairLayout)).toEqual({
    x: 0,
    y: 1,
    zoom: 1,
  });
});

it('rounds the zoom down to a level', () => {
  expect([0.9, 1.39, 2, 16].map(getZoomLevel)).toEqual([1, 1, 2, 16]);
});
