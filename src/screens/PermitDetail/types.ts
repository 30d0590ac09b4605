import type { PermitView, PointView } from '../../domain/permitView';

export interface PermitProps {
  permit: PermitView;
  /** In step order. Empty until they have been downloaded. */
  points: PointView[];
  /** Whether `permit` and `points` are known to match the server. */
  isLive: boolean;
}

export type SheetName = 'menu' | 'start' | 'endWork' | 'reassign' | 'extend';

/** A lifecycle operation that needs a confirmation but no input. */
export type PermitCommand =
  'release' | 'withdraw' | 'cancel' | 'resume' | 'delete';

export interface ActionHandlers {
  runCommand: (command: PermitCommand) => Promise<void>;
  openSheet: (name: SheetName) => void;
}
