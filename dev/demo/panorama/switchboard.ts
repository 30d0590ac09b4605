import type { Object3D } from 'three';
import { pumpLayouts, SWITCHBOARD_X, type PumpLayout } from './layout';
import {
  createBox,
  createCylinder,
  createGroup,
  createSign,
  paints,
} from './shapes';

const { black, cabinet, frame, red, steel, white, yellow } = paints;

/** Coordinates are relative to the breaker's handle. */
function createCubicle({ number, breaker }: PumpLayout): Object3D {
  return createGroup(
    breaker,
    [
      createBox([0, -0.25, -0.32], [0.89, 2.3, 0.56], frame),
      createBox([0, 0.63, -0.03], [0.85, 0.48, 0.04], cabinet),
      createBox([0, -0.02, -0.03], [0.85, 0.78, 0.04], cabinet),
      createBox([0, -0.85, -0.03], [0.85, 0.84, 0.04], cabinet),
      createSign([0, 0.76, 0], `P-${number}`, 0.11, '#12233f', '#fff'),
      createSign([-0.18, 0.55, 0], '400 V', 0.1, '#14181f', '#9fd8ff'),
      ...[white, yellow, red].map((paint, index) =>
        createCylinder([0.08 + index * 0.11, 0.55, 0], 'z', 0.028, 0.03, paint),
      ),
      createBox([0, 0, 0], [0.24, 0.24, 0.02], yellow),
      createCylinder([0, 0, 0.02], 'z', 0.075, 0.04, red),
      createBox([0, 0, 0.06], [0.22, 0.045, 0.05], red),
      createSign([0, 0.26, 0], `Q-${number}`, 0.08),
      ...[-0.02, -0.7].map(y =>
        createBox([0.36, y, 0], [0.03, 0.15, 0.03], black),
      ),
      ...[0, 1, 2, 3, 4].map(index =>
        createBox([0, -0.95 - index * 0.05, -0.01], [0.5, 0.016, 0.01], frame),
      ),
      ...[-0.12, 0, 0.12].map(x =>
        createCylinder([x, 1.4, -0.45], 'y', 0.025, 1, black),
      ),
    ],
    Math.PI / 2,
  );
}

export function createSwitchboard(): Object3D[] {
  return [
    ...pumpLayouts.map(createCubicle),
    // The cable tray and the insulating mat.
    createBox([SWITCHBOARD_X - 0.4, 3.3, 0], [0.4, 0.08, 8.9], steel),
    createBox([SWITCHBOARD_X + 0.5, 0, 0.7], [0.8, 0.02, 2.7], black),
  ];
}
