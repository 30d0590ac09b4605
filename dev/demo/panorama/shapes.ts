import * as THREE from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import type { Position } from './layout';

const ELBOW_RADIUS_RATIO = 2.5;

export function createPaint(
  color: string,
  roughness = 0.45,
  metalness = 0,
): THREE.Material {
  return new THREE.MeshStandardMaterial({ color, roughness, metalness });
}

export const paints = {
  black: createPaint('#1c2026'),
  blue: createPaint('#1f5799', 0.35),
  cabinet: createPaint('#c3c8cb'),
  frame: createPaint('#46525f'),
  pipe: createPaint('#3d8087', 0.32),
  red: createPaint('#b3261c', 0.35),
  steel: createPaint('#c5cbd1', 0.34, 0.85),
  white: createPaint('#f2f2ee'),
  yellow: createPaint('#e8b013'),
};

export function createBox(
  position: Position,
  size: Position,
  material: THREE.Material,
): THREE.Mesh {
  const mesh = new THREE.Mesh(
    new RoundedBoxGeometry(...size, 1, 0.012),
    material,
  );
  mesh.position.set(...position);
  return mesh;
}

export function createCylinder(
  position: Position,
  axis: 'x' | 'y' | 'z',
  radius: number,
  length: number,
  material: THREE.Material,
): THREE.Mesh {
  const mesh = new THREE.Mesh(
    new THREE.CylinderGeometry(radius, radius, length, 40),
    material,
  );
  mesh.position.set(...position);
  mesh.rotation.set(
    axis === 'z' ? Math.PI / 2 : 0,
    0,
    axis === 'x' ? Math.PI / 2 : 0,
  );
  return mesh;
}

/** A pipe through `positions`, with an elbow at each inner one. */
export function createPipe(
  positions: Position[],
  radius: number,
  material: THREE.Material,
): THREE.Group {
  const corners = positions.map(position => new THREE.Vector3(...position));
  const curves: THREE.Curve<THREE.Vector3>[] = [];
  let start = corners[0]!;
  corners.slice(1, -1).forEach((corner, index) => {
    const [entry, exit] = [start, corners[index + 2]!].map(neighbor =>
      neighbor
        .clone()
        .sub(corner)
        .setLength(radius * ELBOW_RADIUS_RATIO)
        .add(corner),
    );
    curves.push(
      new THREE.LineCurve3(start, entry),
      new THREE.QuadraticBezierCurve3(entry, corner, exit),
    );
    start = exit!;
  });
  curves.push(new THREE.LineCurve3(start, corners.at(-1)));
  return createGroup(
    [0, 0, 0],
    curves.map(
      curve =>
        new THREE.Mesh(new THREE.TubeGeometry(curve, 10, radius, 24), material),
    ),
  );
}

export function createGroup(
  position: Position,
  children: THREE.Object3D[],
  rotationY = 0,
): THREE.Group {
  const group = new THREE.Group().add(...children);
  group.position.set(...position);
  group.rotation.y = rotationY;
  return group;
}

/** `count` copies of `part`, spread evenly around an axis through `position`. */
export function repeatAround(
  position: Position,
  axis: 'x' | 'y' | 'z',
  count: number,
  part: THREE.Object3D,
): THREE.Group {
  const copies = Array.from({ length: count }, (_, index) => {
    const copy = new THREE.Group().add(part.clone());
    copy.rotation[axis] = (index / count) * 2 * Math.PI;
    return copy;
  });
  return createGroup(position, copies);
}

export function drawTexture(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void,
): THREE.Texture {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  draw(canvas.getContext('2d')!);
  const texture = new THREE.CanvasTexture(canvas);
  texture.colorSpace = THREE.SRGBColorSpace;
  texture.anisotropy = 4;
  return texture;
}

/** A textured rectangle that faces +z. */
export function createPlane(
  position: Position,
  width: number,
  height: number,
  map: THREE.Texture,
): THREE.Mesh {
  const material = new THREE.MeshStandardMaterial({ map, roughness: 0.7 });
  const mesh = new THREE.Mesh(new THREE.PlaneGeometry(width, height), material);
  mesh.position.set(...position);
  return mesh;
}

export function createSign(
  position: Position,
  text: string,
  height: number,
  background = '#f6f6f2',
  color = '#14181f',
): THREE.Mesh {
  const widthPx = 50 + text.length * 42;
  const texture = drawTexture(widthPx, 100, context => {
    context.fillStyle = background;
    context.fillRect(0, 0, widthPx, 100);
    context.fillStyle = color;
    context.font = '700 64px Inter, sans-serif';
    context.textAlign = 'center';
    context.fillText(text, widthPx / 2, 73);
  });
  return createPlane(position, (height * widthPx) / 100, height, texture);
}
