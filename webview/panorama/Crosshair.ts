import { roundDirection, type Direction } from '../../src/domain/direction';
import { sendEvent } from './bridge';
import { lookAt } from './viewer';

// Pannellum has no event for a change of direction.
const POLL_INTERVAL_MS = 80;
const MAX_TAP_DISTANCE_PX = 8;

/** While active, reports the direction at the centre of the view. A tap centres its position. */
export class Crosshair {
  private readonly viewer: Pannellum.Viewer;
  private isActive = false;
  private intervalId?: number;
  private reportedDirection?: Direction;
  private pressPosition = { x: 0, y: 0 };

  constructor(viewer: Pannellum.Viewer) {
    this.viewer = viewer;
    const container = viewer.getContainer();
    container.addEventListener('pointerdown', ({ x, y }) => {
      this.pressPosition = { x, y };
    });
    container.addEventListener('click', event => this.handleClick(event));
  }

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.reportedDirection = undefined;
    document.body.classList.toggle('aiming', isActive);
    window.clearInterval(this.intervalId);
    if (isActive) {
      this.intervalId = window.setInterval(
        () => this.reportDirection(),
        POLL_INTERVAL_MS,
      );
    }
  }

  private reportDirection(): void {
    const direction = roundDirection({
      yaw: this.viewer.getYaw(),
      pitch: this.viewer.getPitch(),
    });
    if (
      direction.yaw !== this.reportedDirection?.yaw ||
      direction.pitch !== this.reportedDirection.pitch
    ) {
      this.reportedDirection = direction;
      sendEvent({ type: 'aimed', direction });
    }
  }

  private handleClick(event: MouseEvent): void {
    const distance = Math.hypot(
      event.x - this.pressPosition.x,
      event.y - this.pressPosition.y,
    );
    if (this.isActive && distance <= MAX_TAP_DISTANCE_PX) {
      const [pitch, yaw] = this.viewer.mouseEventToCoords(event);
      lookAt(this.viewer, { yaw, pitch });
    }
  }
}
