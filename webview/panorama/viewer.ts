import type { Direction } from '../../src/domain/direction';

const TURN_DURATION_MS = 450;

/** Resolves once the image is on screen. Rejects if it cannot be decoded or WebGL fails. */
export async function createViewer(
  dataUrl: string,
  { yaw, pitch }: Direction,
): Promise<Pannellum.Viewer> {
  // WebGL accepts only same-origin textures, and a blob URL has the page's origin.
  const response = await fetch(dataUrl);
  const imageUrl = URL.createObjectURL(await response.blob());
  await checkImage(imageUrl);

  const viewer = pannellum.viewer('viewer', {
    panorama: imageUrl,
    yaw,
    pitch,
    hfov: 62,
    minHfov: 25,
    maxHfov: 110,
    autoLoad: true,
    showControls: false,
    // Hotspot angles refer to pixels, so a camera's pose metadata must not rotate the image.
    ignoreGPanoXMP: true,
  });
  await new Promise<void>((resolve, reject) => {
    viewer.on('load', resolve).on('error', reject);
  });
  URL.revokeObjectURL(imageUrl);
  return viewer;
}

/** Pannellum emits no event for a corrupt image. */
function checkImage(imageUrl: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = resolve;
    image.onerror = reject;
    image.src = imageUrl;
  });
}

export function lookAt(
  viewer: Pannellum.Viewer,
  { yaw, pitch }: Direction,
): void {
  const isMotionReduced = matchMedia(
    '(prefers-reduced-motion: reduce)',
  ).matches;
  viewer.stopMovement();
  viewer.lookAt(pitch, yaw, undefined, isMotionReduced ? 0 : TURN_DURATION_MS);
}
