import { z } from 'zod';

import { i18n } from '../i18n';
import type { EnergyType } from '../services/api';
import {
  codeSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
} from './fieldSchemas';
import { hotspotSchema } from './hotspot';
import { parseReading } from './parseReading';
import { planPositionSchema } from './planPosition';

const optionalReferenceSchema = z.string().transform(text => text || undefined);
const ignoredTextSchema = z.string().transform(() => undefined);

const readingSchema = z.string().transform((text, context) => {
  const { value, error } = parseReading(text);
  if (error) {
    context.addIssue(i18n.t(`reading.${error}`));
    return z.NEVER;
  }
  return value;
});

export const locationSchema = z
  .object({
    name: nameSchema,
    parentId: optionalReferenceSchema,
    kind: z.string(),
    timeZone: z.string(),
  })
  .transform(({ timeZone, ...location }) =>
    location.parentId ? location : { ...location, kind: 'site', timeZone },
  );

export const equipmentSchema = z.object({
  code: codeSchema,
  name: nameSchema,
  locationId: z
    .string()
    .min(1, i18n.t('catalogueForms.equipment.locationRequired')),
  description: longTextSchema,
});

export const energyPointSchema = z
  .object({
    code: codeSchema,
    name: shortTextSchema,
    energyType: z
      .custom<EnergyType | ''>()
      .pipe(
        z.custom<EnergyType>(
          Boolean,
          i18n.t('catalogueForms.energyPoint.energyTypeRequired'),
        ),
      ),
    energyMagnitude: shortTextSchema,
    device: shortTextSchema.min(
      1,
      i18n.t('catalogueForms.energyPoint.deviceRequired'),
    ),
    method: longTextSchema.min(
      1,
      i18n.t('catalogueForms.energyPoint.methodRequired'),
    ),
    normalState: shortTextSchema,
    isolatedState: shortTextSchema,
    photoUrl: optionalReferenceSchema,
    planPosition: planPositionSchema,
    hotspot: hotspotSchema.nullable(),
  })
  .transform(({ planPosition, hotspot, ...fields }) => ({
    ...fields,
    ...planPosition,
    ...hotspot,
  }));

const testPointBaseSchema = z.object({
  energyPointId: z
    .string()
    .min(1, i18n.t('catalogueForms.testPoint.energyPointRequired')),
  code: codeSchema,
  method: longTextSchema.min(
    1,
    i18n.t('catalogueForms.testPoint.methodRequired'),
  ),
  instrument: shortTextSchema,
});

export const testPointSchema = z.discriminatedUnion('kind', [
  testPointBaseSchema.extend({
    kind: z.literal('measurement'),
    expectedValue: readingSchema,
    unit: shortTextSchema.min(
      1,
      i18n.t('catalogueForms.testPoint.unitRequired'),
    ),
    tolerance: readingSchema.pipe(
      z.number().min(0, i18n.t('catalogueForms.testPoint.negativeTolerance')),
    ),
  }),
  testPointBaseSchema.extend({
    kind: z.literal('pass_fail'),
    expectedValue: ignoredTextSchema,
    unit: ignoredTextSchema,
    tolerance: ignoredTextSchema,
  }),
]);

export type EnergyPointValues = z.input<typeof energyPointSchema>;
export type EnergyPointOutput = z.output<typeof energyPointSchema>;
export type TestPointValues = z.input<typeof testPointSchema>;
export type TestPointOutput = z.output<typeof testPointSchema>;
