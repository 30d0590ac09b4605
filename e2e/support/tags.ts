import type { Page } from '@playwright/test';
import {
  buildPointTag,
  buildSampleTag,
  type SampleTagKind,
  type SimulatedTag,
} from '../../dev/nfc/simulatedTags';
import type { TagErrorCode } from '../../src/device/TagError';
import type { NfcAvailability } from '../../src/device/TagIO';
import { toPointReference } from '../../src/domain/tagRecord';

/** An energy point or a test point, as the API returns it. */
interface TaggedPoint {
  id: string;
  tagUid?: string;
  energyPointId?: string;
}

async function waitForSession(page: Page): Promise<void> {
  await page.waitForFunction(() => window.tagSimulator?.getState().isListening);
}

export async function tapTag(page: Page, tag: SimulatedTag): Promise<void> {
  await waitForSession(page);
  await page.evaluate(tappedTag => window.tagSimulator.tapTag(tappedTag), tag);
}

export async function tapPointTag(
  page: Page,
  point: TaggedPoint,
): Promise<void> {
  if (!point.tagUid) {
    throw new Error(
      `point ${point.id} has no tagUid; pass the record that bindTag returned`,
    );
  }
  await tapTag(page, buildPointTag(toPointReference(point), point.tagUid));
}

export async function tapCopiedTag(
  page: Page,
  point: TaggedPoint,
): Promise<void> {
  await tapTag(page, buildPointTag(toPointReference(point)));
}

export async function tapSampleTag(
  page: Page,
  kind: SampleTagKind,
): Promise<void> {
  await tapTag(page, buildSampleTag(kind));
}

/** Taps the most recently tapped tag again, with whatever was written to it. */
export async function tapLastTag(page: Page): Promise<void> {
  await waitForSession(page);
  await page.evaluate(() =>
    window.tagSimulator.tapTag(window.tagSimulator.getState().tappedTags[0]),
  );
}

export async function failTagSession(
  page: Page,
  code: TagErrorCode,
): Promise<void> {
  await waitForSession(page);
  await page.evaluate(
    errorCode => window.tagSimulator.failSession(errorCode),
    code,
  );
}

export async function setNfcAvailability(
  page: Page,
  availability: NfcAvailability,
): Promise<void> {
  await page.waitForFunction(() => window.tagSimulator);
  await page.evaluate(
    value => window.tagSimulator.setAvailability(value),
    availability,
  );
}

/** Taps while no screen is listening, which on Android opens the app at the point. */
export async function tapLaunchTag(
  page: Page,
  point: TaggedPoint,
): Promise<void> {
  const tag = buildPointTag(toPointReference(point), point.tagUid);
  await page.evaluate(tappedTag => window.tagSimulator.tapTag(tappedTag), tag);
}
