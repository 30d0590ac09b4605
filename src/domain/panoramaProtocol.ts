// The messages between the app and the page in webview/panorama, as JSON text.
// The page bundles this file, hence the smaller build of Zod.
import * as z from 'zod/mini';

const yawSchema = z.number().check(z.gte(-180), z.lte(180));
const pitchSchema = z.number().check(z.gte(-90), z.lte(90));
const directionSchema = z.object({ yaw: yawSchema, pitch: pitchSchema });

const markerSchema = z.object({
  pointId: z.string(),
  code: z.string(),
  name: z.string(),
  statusText: z.string(),
  accessibleName: z.string(),
  direction: directionSchema,
  state: z.enum(['unlocked', 'locked', 'tested', 'failed']),
  isLive: z.boolean(),
  isSelected: z.boolean(),
});

export const pageCommandSchema = z.discriminatedUnion('type', [
  // The reply to `ready`. The page ignores other commands until `imageShown`.
  z.object({
    type: z.literal('showImage'),
    dataUrl: z.string().check(z.startsWith('data:image/')),
    direction: directionSchema,
  }),
  z.object({ type: z.literal('setMarkers'), markers: z.array(markerSchema) }),
  // While aiming, the page shows a crosshair and sends `aimed` events.
  z.object({ type: z.literal('setAiming'), isAiming: z.boolean() }),
  z.object({ type: z.literal('lookAt'), direction: directionSchema }),
  z.object({
    type: z.literal('turn'),
    yawDelta: yawSchema,
    pitch: pitchSchema,
  }),
]);

export const pageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('imageShown') }),
  z.object({ type: z.literal('failed') }),
  z.object({ type: z.literal('markerPressed'), pointId: z.string() }),
  z.object({ type: z.literal('aimed'), direction: directionSchema }),
]);

export type PageMarker = z.infer<typeof markerSchema>;
/** From the app to the page. */
export type PageCommand = z.infer<typeof pageCommandSchema>;
/** From the page to the app. */
export type PageEvent = z.infer<typeof pageEventSchema>;
