import { renderAsync } from '@resvg/resvg-js';
import type { Media, MediaKind } from '../../src/services/api';
import type { ApiSession } from './ApiSession';

const FONT_FILES = [
  require.resolve('inter-font/ttf/Inter-Regular.ttf'),
  require.resolve('inter-font/ttf/Inter-Bold.ttf'),
];

export function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, character => `&#${character.charCodeAt(0)};`);
}

/** Returns a PNG of the SVG's own size. Text is set in Inter, at weight 400 or 700. */
export async function renderSvg(svgText: string): Promise<Buffer> {
  const image = await renderAsync(svgText, {
    font: {
      fontFiles: FONT_FILES,
      loadSystemFonts: false,
      defaultFontFamily: 'Inter',
    },
  });
  return image.asPng();
}

export function uploadImage(
  session: ApiSession,
  kind: MediaKind,
  content: Buffer,
): Promise<Media> {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', new Blob([new Uint8Array(content)]));
  return session.post('/media', form);
}

export async function uploadDrawing(
  session: ApiSession,
  kind: MediaKind,
  svgText: string,
): Promise<Media> {
  return uploadImage(session, kind, await renderSvg(svgText));
}
