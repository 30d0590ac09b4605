import * as THREE from 'three';
import { PUMP_Z, pumpLayouts, type Position, type PumpLayout } from './layout';
import {
  createBox,
  createCylinder,
  createGroup,
  createPaint,
  createPipe,
  createSign,
  paints,
  repeatAround,
} from './shapes';

const { black, blue, frame, pipe, red, steel, white, yellow } = paints;
const SHAFT_Y = 0.6;
const HEADER_Z = -4.1;
const SUCTION_HEADER_Y = 2.45;
const DISCHARGE_HEADER_Y = 2.9;

function createFlange(position: Position, radius: number): THREE.Group {
  return createGroup(position, [
    createCylinder([0, 0.018, 0], 'y', radius, 0.028, blue),
    createCylinder([0, -0.018, 0], 'y', radius, 0.028, blue),
    repeatAround(
      [0, 0, 0],
      'y',
      8,
      createCylinder([radius - 0.025, 0, 0], 'y', 0.012, 0.1, steel),
    ),
  ]);
}

/** A gate valve in a vertical pipe. `position` is the centre of its handwheel. */
function createValve(position: Position, pipeRadius: number): THREE.Group {
  const pipeZ = PUMP_Z - position[2];
  return createGroup(position, [
    new THREE.Mesh(new THREE.TorusGeometry(0.19, 0.017, 12, 48), red),
    repeatAround(
      [0, 0, 0],
      'z',
      5,
      createCylinder([0, 0.095, 0], 'y', 0.011, 0.19, red),
    ),
    createCylinder([0, 0, 0], 'z', 0.035, 0.04, red),
    createCylinder([0, 0, -0.05], 'z', 0.014, 0.22, steel),
    createCylinder([0, 0, pipeZ + 0.1], 'z', 0.075, 0.2, blue),
    createCylinder([0, 0, pipeZ + 0.19], 'z', 0.11, 0.03, blue),
    createCylinder([0, 0, pipeZ], 'y', pipeRadius + 0.025, 0.36, blue),
    createFlange([0, 0.2, pipeZ], pipeRadius + 0.07),
    createFlange([0, -0.2, pipeZ], pipeRadius + 0.07),
  ]);
}

function createGauge(position: Position): THREE.Group {
  return createGroup(position, [
    createPipe(
      [
        [0, 0, -0.01],
        [0, -0.17, -0.01],
        [0.25, -0.17, -0.01],
      ],
      0.01,
      steel,
    ),
    createCylinder([0, 0, 0], 'z', 0.09, 0.05, steel),
    createCylinder([0, 0, 0.004], 'z', 0.078, 0.05, white),
    repeatAround(
      [0, 0, 0.03],
      'z',
      12,
      createBox([0, 0.064, 0], [0.005, 0.016, 0.002], black),
    ),
    createBox([-0.018, -0.018, 0.032], [0.007, 0.07, 0.002], black).rotateZ(
      -0.8,
    ),
  ]);
}

function createMotor(): THREE.Group {
  return createGroup(
    [0.66, SHAFT_Y, 0],
    [
      createCylinder([0, 0, 0], 'x', 0.22, 0.66, blue),
      repeatAround(
        [0, 0, 0],
        'x',
        30,
        createBox([0, 0.23, 0], [0.52, 0.05, 0.012], blue),
      ),
      createCylinder([0.35, 0, 0], 'x', 0.255, 0.17, frame),
      createBox([0, 0.3, 0], [0.24, 0.14, 0.24], blue),
      createBox([0, -0.24, 0], [0.5, 0.16, 0.42], blue),
      createPipe(
        [
          [0, 0.3, -0.1],
          [0, 0.3, -0.55],
          [0, -SHAFT_Y, -0.55],
        ],
        0.024,
        black,
      ),
    ],
  );
}

function createCasing(): THREE.Group {
  return createGroup(
    [-0.45, SHAFT_Y, 0],
    [
      createCylinder([0.1, 0, 0], 'x', 0.08, 1.4, frame),
      ...[-0.2, -0.1, 0, 0.1, 0.2].map(x =>
        createCylinder([x, 0, 0], 'x', 0.18, 0.09, blue),
      ),
      ...[-0.35, 0.35].flatMap(x => [
        createCylinder([x, 0, 0], 'x', 0.24, 0.2, blue),
        createBox([x, -0.22, 0], [0.17, 0.2, 0.44], blue),
        createFlange([x, 0.32, 0], 0.15),
      ]),
      repeatAround(
        [0, 0, 0],
        'x',
        8,
        createCylinder([0, 0.21, 0], 'x', 0.014, 0.98, steel),
      ),
      createCylinder([0.64, 0, 0], 'x', 0.14, 0.26, yellow),
      createBox([0.64, -0.16, 0], [0.26, 0.32, 0.28], yellow),
    ],
  );
}

function createFlushLine(position: Position): THREE.Group {
  return createGroup(position, [
    createPipe(
      [
        [-0.52, 0.18, -0.3],
        [-0.52, 0.18, 0],
        [-0.52, 0, 0],
        [0.45, 0, 0],
        [0.45, -0.42, 0],
      ],
      0.018,
      steel,
    ),
    createCylinder([0, 0, 0], 'x', 0.038, 0.12, steel),
    createCylinder([0, 0.04, 0], 'y', 0.012, 0.08, steel),
    createBox([0.1, 0.08, 0], [0.26, 0.018, 0.035], red),
  ]);
}

function createRiser(x: number, headerY: number, radius: number): THREE.Group {
  return createPipe(
    [
      [x, SHAFT_Y, PUMP_Z],
      [x, headerY, PUMP_Z],
      [x, headerY, HEADER_Z],
    ],
    radius,
    pipe,
  );
}

function createPumpSet({
  number,
  x,
  suctionValve,
  dischargeValve,
  flushValve,
}: PumpLayout): THREE.Object3D[] {
  return [
    createGroup(
      [x, 0, PUMP_Z],
      [
        createBox([0, 0.11, 0], [2.3, 0.22, 0.84], createPaint('#a9a8a2', 0.9)),
        createBox([0, 0.26, 0], [2.1, 0.08, 0.6], frame),
        createSign([-0.5, 0.11, 0.425], `P-${number}`, 0.15, '#12233f', '#fff'),
        createMotor(),
        createCasing(),
        createGauge([-1.08, 1.3, 0]),
        createGauge([-0.38, 2.05, 0]),
      ],
    ),
    createRiser(suctionValve[0], SUCTION_HEADER_Y, 0.09),
    createRiser(dischargeValve[0], DISCHARGE_HEADER_Y, 0.07),
    createValve(suctionValve, 0.09),
    createValve(dischargeValve, 0.07),
    ...(flushValve ? [createFlushLine(flushValve)] : []),
  ];
}

function createTank(): THREE.Group {
  const dome = new THREE.Mesh(new THREE.SphereGeometry(0.95, 40, 20), steel);
  dome.scale.y = 0.35;
  return createGroup(
    [3.7, 0, 1.2],
    [
      createCylinder([0, 0.12, 0], 'y', 1.02, 0.24, frame),
      createCylinder([0, 1.55, 0], 'y', 0.95, 2.7, steel),
      ...[0.9, 2.3, 2.9].map(y =>
        createCylinder([0, y, 0], 'y', 0.962, 0.035, frame),
      ),
      dome.translateY(2.9),
      createSign([0, 1.95, 0.97], 'TK-100', 0.22, '#12233f', '#fff'),
      createCylinder([0, 1.3, 0.96], 'z', 0.28, 0.14, blue),
      repeatAround(
        [0, 1.3, 1.03],
        'z',
        12,
        createCylinder([0, 0.24, 0], 'z', 0.016, 0.04, steel),
      ),
    ],
    -Math.PI / 2 - 0.3,
  );
}

export function createPumps(): THREE.Object3D[] {
  return [
    ...pumpLayouts.flatMap(createPumpSet),
    createTank(),
    createPipe(
      [
        [-4.3, SUCTION_HEADER_Y, HEADER_Z],
        [4.5, SUCTION_HEADER_Y, HEADER_Z],
        [4.5, SUCTION_HEADER_Y, -0.6],
        [4.5, 0.6, -0.6],
        [4.5, 0.6, 1.2],
      ],
      0.13,
      pipe,
    ),
    createPipe(
      [
        [-4.3, DISCHARGE_HEADER_Y, HEADER_Z],
        [5.1, DISCHARGE_HEADER_Y, HEADER_Z],
      ],
      0.11,
      pipe,
    ),
    ...[-1.6, 1.4, 3.9].flatMap(x => [
      createCylinder([x, SUCTION_HEADER_Y, HEADER_Z], 'x', 0.19, 0.07, pipe),
      createCylinder([x, DISCHARGE_HEADER_Y, HEADER_Z], 'x', 0.17, 0.07, pipe),
      createBox([x + 0.2, 1.5, HEADER_Z - 0.2], [0.09, 3, 0.12], frame),
    ]),
    createSign([0.75, SUCTION_HEADER_Y, HEADER_Z + 0.135], 'FEED WATER', 0.11),
  ];
}
