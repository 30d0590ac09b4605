import type { Direction } from '../../../src/domain/direction';

/** Metres. Seen from the camera at yaw 0, x is right, y is up and -z is ahead. */
export type Position = [x: number, y: number, z: number];

export const CAMERA_HEIGHT = 1.6;
export const PUMP_Z = -2.7;
export const SWITCHBOARD_X = -3.6;

export interface PumpLayout {
  number: number;
  x: number;
  suctionValve: Position;
  dischargeValve: Position;
  flushValve?: Position;
  breaker: Position;
}

function createPumpLayout(
  number: number,
  x: number,
  breakerZ: number,
  hasFlushValve: boolean,
): PumpLayout {
  return {
    number,
    x,
    suctionValve: [x - 0.1, 1.4, PUMP_Z + 0.36],
    dischargeValve: [x - 0.8, 1.75, PUMP_Z + 0.36],
    flushValve: hasFlushValve ? [x + 0.42, 0.42, PUMP_Z + 0.5] : undefined,
    breaker: [SWITCHBOARD_X, 1.4, breakerZ],
  };
}

export const pumpLayouts = [
  createPumpLayout(101, 0.1, 1.6, true),
  createPumpLayout(102, 3, 0.7, true),
  createPumpLayout(140, -2.7, -0.2, false),
];

export function getDirection([x, y, z]: Position): Direction {
  return {
    yaw: (Math.atan2(x, -z) * 180) / Math.PI,
    pitch: (Math.atan2(y - CAMERA_HEIGHT, Math.hypot(x, z)) * 180) / Math.PI,
  };
}

export const positionsByPointCode = new Map(
  pumpLayouts.flatMap(pump => [
    [`Q-${pump.number}`, pump.breaker],
    [`V-${pump.number}A`, pump.suctionValve],
    [`V-${pump.number}B`, pump.dischargeValve],
    [`V-${pump.number}C`, pump.flushValve],
  ]),
);
