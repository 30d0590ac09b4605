import type {
  MotionListener,
  MotionSensor,
} from '../../src/device/MotionSensor';
import type { Direction } from '../../src/domain/direction';

export class SimulatedMotionSensor implements MotionSensor {
  isAvailable = true;
  private direction: Direction = { yaw: 0, pitch: 0 };
  private readonly listeners = new Set<MotionListener>();

  get isRunning(): boolean {
    return this.listeners.size > 0;
  }

  subscribe(listener: MotionListener): () => void {
    if (this.isAvailable) {
      this.listeners.add(listener);
      listener.onDirection(this.direction);
    } else {
      listener.onUnavailable();
    }
    return () => {
      this.listeners.delete(listener);
    };
  }

  setDirection(angles: Partial<Direction>): void {
    this.direction = { ...this.direction, ...angles };
    this.listeners.forEach(listener => listener.onDirection(this.direction));
  }
}
