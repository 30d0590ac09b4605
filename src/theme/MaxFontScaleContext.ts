import { createContext } from 'react';

/** Pinned bars limit their text, so that they leave room for the content, which has no limit. */
export const maxFontScales = {
  header: 1.3,
  footer: 1.5,
  imageControls: 1.3,
} as const;

export const MaxFontScaleContext = createContext(Infinity);
