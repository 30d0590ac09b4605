import type { Direction } from '../domain/direction';

export interface MotionListener {
  /** The direction in which the back of the phone points. The zero of `yaw` is arbitrary. */
  onDirection(direction: Direction): void;
  /** The phone has no orientation sensor. */
  onUnavailable(): void;
}

export interface MotionSensor {
  /** Starts the sensor. Returns the function that stops it. */
  subscribe(listener: MotionListener): () => void;
}
