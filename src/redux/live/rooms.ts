import type { Room } from '../../services/RealtimeClient';

/** Identifies a room by value, for state and for hook dependencies. */
export type RoomKey = 'permit-list' | `permit/${string}` | `plan/${string}`;

export function parseRoomKey(roomKey: RoomKey): Room {
  const [name, id = ''] = roomKey.split('/');
  switch (name) {
    case 'permit':
      return { name, payload: { permitId: id } };
    case 'plan':
      return { name, payload: { planId: id } };
    default:
      return { name: 'permit-list', payload: {} };
  }
}
