import type { MarkerState } from '../services/api';
import type { Tone } from './colors';

/** Fills and glyphs of each `markerState`. They are the same in both colour schemes. */
export const markerAppearances = {
  unlocked: {
    fill: '#667085',
    glyph: '#FFFFFF',
    icon: 'lock-open',
    tone: 'neutral',
  },
  locked: {
    fill: '#F5A300',
    glyph: '#241700',
    icon: 'lock-closed',
    tone: 'warning',
  },
  tested: {
    fill: '#0E8A4B',
    glyph: '#FFFFFF',
    icon: 'shield-checkmark',
    tone: 'success',
  },
  failed: {
    fill: '#D3261B',
    glyph: '#FFFFFF',
    icon: 'warning',
    tone: 'danger',
  },
} as const;

/** The colours of a marker that is not live. Green means tested now, so it becomes grey. */
export function getStaleColors(state: MarkerState): {
  outline: string;
  tone: Tone;
} {
  const { fill, tone } =
    markerAppearances[state === 'tested' ? 'unlocked' : state];
  return { outline: fill, tone };
}
