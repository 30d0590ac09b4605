import type { ErrorCode, Permit, PermitPoint } from './api';

/** A subscription beyond the user's own permits, which need no join. */
export type Room =
  | { name: 'permit'; payload: { permitId: string } }
  | { name: 'plan'; payload: { planId: string } }
  | { name: 'permit-list'; payload: Record<string, never> };

/** The contract's JoinResult. The generator omits schemas that no path uses. */
export interface JoinResult {
  isJoined: boolean;
  code?: ErrorCode;
}

export interface RealtimeListener {
  /** Called on every connection, once rooms can be joined. */
  onReady(): void;
  /** Called when the connection ends. All rooms are left. */
  onDisconnect(): void;
  onPermit(permit: Permit): void;
  onPoints(points: PermitPoint[]): void;
  /** Called when a point is added to a joined plan or removed from it. */
  onPlanChange(planId: string): void;
}

export interface RealtimeClient {
  /** Connects, and reconnects with backoff until `disconnect` is called. */
  connect(serverUrl: string, listener: RealtimeListener): void;
  disconnect(): void;
  /** Never rejects. */
  joinRoom(room: Room): Promise<JoinResult>;
  leaveRoom(room: Room): void;
}
