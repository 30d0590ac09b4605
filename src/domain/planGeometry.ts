// A position is a pair of fractions of the plan image; an offset is in dp from the viewport's top
// left corner. Functions marked 'worklet' also run on the UI thread, and must precede their callers.

export interface Vector {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the position at the centre of the viewport. At zoom 1 the whole image fits. */
export interface Camera extends Vector {
  zoom: number;
}

export interface PlanLayout {
  viewport: Size;
  /** The displayed size of the image at zoom 1. */
  image: Size;
  /** How far an edge of the image can be panned into the viewport. */
  panMargin: Size;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 16;
export const OVERVIEW_CAMERA: Camera = { x: 0.5, y: 0.5, zoom: MIN_ZOOM };

/** The zooms at which markers are clustered, ascending. */
export const ZOOM_LEVELS = [MIN_ZOOM, 1.4, 2, 2.8, 4, 5.6, 8, 11, MAX_ZOOM];

export function getZoomLevel(zoom: number): number {
  'worklet';
  return ZOOM_LEVELS.filter(level => level <= zoom).pop() ?? MIN_ZOOM;
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

export function fitSize(content: Size, bounds: Size): Size {
  return scaleSize(
    content,
    Math.min(bounds.width / content.width, bounds.height / content.height),
  );
}

export function toViewportOffset(
  position: Vector,
  camera: Camera,
  { viewport, image }: PlanLayout,
): Vector {
  'worklet';
  return {
    x: viewport.width / 2 + (position.x - camera.x) * image.width * camera.zoom,
    y:
      viewport.height / 2 +
      (position.y - camera.y) * image.height * camera.zoom,
  };
}

export function toImagePosition(
  offset: Vector,
  camera: Camera,
  { viewport, image }: PlanLayout,
): Vector {
  'worklet';
  return {
    x: camera.x + (offset.x - viewport.width / 2) / (image.width * camera.zoom),
    y:
      camera.y +
      (offset.y - viewport.height / 2) / (image.height * camera.zoom),
  };
}

function isInside({ x, y }: Vector, { width, height }: Size): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Returns undefined unless `offset` is on the visible part of the image. */
export function findImagePosition(
  offset: Vector,
  camera: Camera,
  layout: PlanLayout,
): Vector | undefined {
  const position = toImagePosition(offset, camera, layout);
  const isOnImage = isInside(position, { width: 1, height: 1 });
  return isOnImage && isInside(offset, layout.viewport) ? position : undefined;
}

type Range = [min: number, max: number];

function clampValue(value: number, [min, max]: Range): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The values that the camera's coordinate along `dimension` can take at `zoom`. */
export function getPanRange(
  { viewport, image, panMargin }: PlanLayout,
  dimension: keyof Size,
  zoom: number,
): Range {
  'worklet';
  const edgeDistance = viewport[dimension] / 2 - panMargin[dimension];
  const min = clampValue(edgeDistance / (image[dimension] * zoom), [0, 0.5]);
  return [min, 1 - min];
}

export function clampCamera(camera: Camera, layout: PlanLayout): Camera {
  'worklet';
  const zoom = clampValue(camera.zoom, [MIN_ZOOM, MAX_ZOOM]);
  return {
    x: clampValue(camera.x, getPanRange(layout, 'width', zoom)),
    y: clampValue(camera.y, getPanRange(layout, 'height', zoom)),
    zoom,
  };
}

/** Moves the camera over the image by `distance`, in dp. */
export function panCamera(
  camera: Camera,
  distance: Vector,
  { image }: PlanLayout,
): Camera {
  'worklet';
  return {
    x: camera.x + distance.x / (image.width * camera.zoom),
    y: camera.y + distance.y / (image.height * camera.zoom),
    zoom: camera.zoom,
  };
}

/** Multiplies the zoom by `factor`, keeping the position under `focalOffset` where it is. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalOffset: Vector,
  layout: PlanLayout,
): Camera {
  'worklet';
  const zoom = clampValue(camera.zoom * factor, [MIN_ZOOM, MAX_ZOOM]);
  const focus = toImagePosition(focalOffset, camera, layout);
  return {
    x: focus.x + ((camera.x - focus.x) * camera.zoom) / zoom,
    y: focus.y + ((camera.y - focus.y) * camera.zoom) / zoom,
    zoom,
  };
}
