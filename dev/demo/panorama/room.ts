import * as THREE from 'three';
import { PUMP_Z, pumpLayouts, type Position } from './layout';
import {
  createBox,
  createCylinder,
  createGroup,
  createPlane,
  createSign,
  drawTexture,
  paints,
} from './shapes';

const { black, blue, cabinet, frame, red, steel, white, yellow } = paints;
const HEIGHT = 4.8;
const WALL_LENGTH = 10;
const PIXELS_PER_METRE = 200;
const daylight = new THREE.MeshBasicMaterial({
  color: new THREE.Color(1.3, 1.7, 2.3),
});
const lamplight = new THREE.MeshBasicMaterial({
  color: new THREE.Color(6, 6, 5.6),
});

function drawStains(context: CanvasRenderingContext2D): void {
  const { seededRandom } = THREE.MathUtils;
  for (let index = 0; index < 9000; index++) {
    context.fillStyle = index % 2 ? '#00000003' : '#ffffff03';
    context.beginPath();
    context.arc(
      seededRandom() * context.canvas.width,
      seededRandom() * context.canvas.height,
      2 + seededRandom() ** 3 * 70,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
}

function drawBlockwork(context: CanvasRenderingContext2D): void {
  const { width, height } = context.canvas;
  const gradient = context.createLinearGradient(0, 0, 0, height);
  gradient.addColorStop(0, '#a7a8a4');
  gradient.addColorStop(0.25, '#dedcd3');
  gradient.addColorStop(0.75, '#dedcd3');
  gradient.addColorStop(0.75, '#8496a3');
  gradient.addColorStop(0.93, '#778895');
  gradient.addColorStop(1, '#4f5b65');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
  context.strokeStyle = '#00000018';
  for (let y = 0; y < height; y += 40) {
    for (let x = -(y % 80); x < width; x += 80) {
      context.strokeRect(x, y, 80, 40);
    }
  }
  drawStains(context);
}

function drawFloor(context: CanvasRenderingContext2D): void {
  const { width } = context.canvas;
  context.fillStyle = '#676d71';
  context.fillRect(0, 0, width, width);
  context.save();
  context.translate(width / 2, width / 2);
  context.scale(PIXELS_PER_METRE, PIXELS_PER_METRE);
  context.fillStyle = '#00000038';
  for (const offset of [-3.3, -1.1, 1.1, 3.3]) {
    context.fillRect(offset, -5, 0.012, 10);
    context.fillRect(-5, offset, 10, 0.012);
  }
  context.fillStyle = '#d9a81c';
  context.fillRect(-5, -1.5, 10, 0.09);
  context.fillRect(-2.4, -1.5, 0.09, 7);
  context.fillRect(2.1, -1.5, 0.09, 7);
  // The drain grating.
  context.fillStyle = '#5b6166';
  context.fillRect(-5, -1.96, 10, 0.26);
  context.fillStyle = '#15181b';
  for (let x = -5; x < 5; x += 0.05) {
    context.fillRect(x, -1.93, 0.028, 0.2);
  }
  // Ambient shadows around the plinths.
  context.shadowColor = '#000';
  context.shadowBlur = 90;
  pumpLayouts.forEach(({ x }) =>
    context.fillRect(x - 1.15, PUMP_Z - 0.42, 2.3, 0.84),
  );
  context.restore();
  drawStains(context);
}

function createWindow(x: number): THREE.Group {
  return createGroup(
    [x, 3.85, 0],
    [
      createBox([0, 0, 0], [1.9, 0.8, 0.06], frame),
      ...[-0.61, 0, 0.61].map(paneX =>
        createBox([paneX, 0, 0.01], [0.56, 0.7, 0.06], daylight),
      ),
    ],
  );
}

function createWall(
  position: Position,
  rotationY: number,
  fittings: THREE.Object3D[] = [],
): THREE.Group {
  const texture = drawTexture(
    WALL_LENGTH * PIXELS_PER_METRE,
    HEIGHT * PIXELS_PER_METRE,
    drawBlockwork,
  );
  return createGroup(
    position,
    [
      createPlane([0, HEIGHT / 2, 0], WALL_LENGTH, HEIGHT, texture),
      ...[-2.8, 0, 2.8].map(createWindow),
      ...fittings,
    ],
    rotationY,
  );
}

function createEntrance(): THREE.Object3D[] {
  const rollerDoor = createGroup(
    [0.4, 0, 0],
    [
      createBox([0, 1.5, 0], [2.8, 3, 0.1], frame),
      ...Array.from({ length: 23 }, (_, index) =>
        createBox([0, 0.08 + index * 0.12, 0.05], [2.6, 0.11, 0.05], cabinet),
      ),
      createBox([0, 3, 0.15], [2.9, 0.34, 0.34], frame),
    ],
  );
  const exitDoor = createGroup(
    [2.9, 0, 0],
    [
      createBox([0, 1.07, 0], [1.06, 2.14, 0.06], frame),
      createBox([0, 1.04, 0.02], [0.94, 2.06, 0.06], blue),
      createCylinder([0, 1, 0.1], 'x', 0.02, 0.8, steel),
      createSign([0, 2.35, 0.02], 'EXIT', 0.2, '#0b7540', '#fff'),
    ],
  );
  const lockoutStation = createGroup(
    [-1.9, 1.6, 0],
    [
      createBox([0, 0, 0], [1.1, 0.8, 0.05], yellow),
      createSign([0, 0.28, 0.03], 'LOCKOUT STATION', 0.14, '#b3261c', '#fff'),
      ...[-0.4, -0.2, 0, 0.2, 0.4].flatMap(x =>
        [0, -0.24].map(y =>
          createGroup(
            [x, y, 0.05],
            [
              createBox([0, 0, 0], [0.08, 0.09, 0.03], red),
              new THREE.Mesh(
                new THREE.TorusGeometry(0.028, 0.006),
                black,
              ).translateY(0.06),
            ],
          ),
        ),
      ),
    ],
  );
  return [rollerDoor, exitDoor, lockoutStation];
}

function createLamp(x: number, z: number): THREE.Group {
  const light = new THREE.SpotLight('#fff6e8', 21, 0, 1.3, 0.6);
  light.position.set(0, -0.15, 0);
  light.target.position.set(0, -4, 0.01);
  light.castShadow = true;
  light.shadow.mapSize.set(2048, 2048);
  light.shadow.radius = 7;
  light.shadow.normalBias = 0.04;
  return createGroup(
    [x, HEIGHT - 0.4, z],
    [
      createBox([0, 0.04, 0], [1.5, 0.08, 0.28], white),
      createBox([0, -0.01, 0], [1.42, 0.04, 0.2], lamplight),
      light,
      light.target,
    ],
  );
}

function createRoof(): THREE.Object3D[] {
  return [
    createBox([0, HEIGHT + 0.05, 0], [11, 0.1, 11], white),
    ...Array.from({ length: 25 }, (_, index) =>
      createBox([-4.6 + index * 0.4, HEIGHT, 0], [0.14, 0.1, 10], cabinet),
    ),
    ...[-1.3, 2].flatMap(z => [
      createBox([0, HEIGHT - 0.17, z], [10, 0.3, 0.04], frame),
      createBox([0, HEIGHT - 0.31, z], [10, 0.03, 0.2], frame),
      createLamp(-1.6, z),
      createLamp(2, z),
    ]),
  ];
}

export function createRoom(): THREE.Object3D[] {
  const floorSizePx = WALL_LENGTH * PIXELS_PER_METRE;
  const floorTexture = drawTexture(floorSizePx, floorSizePx, drawFloor);
  return [
    createPlane([0, 0, 0], WALL_LENGTH, WALL_LENGTH, floorTexture).rotateX(
      -Math.PI / 2,
    ),
    createWall([0, 0, -4.5], 0, [
      createSign([0.9, 1.85, 0.01], 'CAUTION', 0.2, '#e8b013'),
      createSign([0.9, 1.68, 0.01], 'REMOTE START', 0.139),
    ]),
    createWall([0, 0, 4.5], Math.PI, createEntrance()),
    createWall([-4.2, 0, 0], Math.PI / 2, [
      createSign([1.45, 1.8, 0.01], 'DANGER 400 V', 0.18, '#e8b013'),
    ]),
    createWall([5, 0, 0], -Math.PI / 2),
    ...createRoof(),
  ];
}
