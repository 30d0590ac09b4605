import type { Permit, PermitPoint } from '../src/services/api';
import type {
  JoinResult,
  RealtimeClient,
  RealtimeListener,
} from '../src/services/RealtimeClient';

/** An in-process emitter that connects at once and accepts every join. */
export class FakeRealtimeClient implements RealtimeClient {
  readonly joinRoom = jest.fn(async (): Promise<JoinResult> => ({
    isJoined: true,
  }));
  readonly leaveRoom = jest.fn();
  private listener?: RealtimeListener;

  connect(_serverUrl: string, listener: RealtimeListener) {
    this.listener = listener;
    listener.onReady();
  }

  disconnect() {
    this.listener = undefined;
  }

  dropConnection() {
    this.listener?.onDisconnect();
  }

  restoreConnection() {
    this.listener?.onReady();
  }

  emitPermit(permit: Permit) {
    this.listener?.onPermit(permit);
  }

  emitPlanChange(planId: string) {
    this.listener?.onPlanChange(planId);
  }

  emitPoints(points: PermitPoint[]) {
    this.listener?.onPoints(points);
  }
}
