import type { Page } from '@playwright/test';
import { demoLogins } from '../../dev/demo/logins';
import type { MachineDefinition } from '../../dev/demo/machines/definition';
import { feedPump } from '../../dev/demo/machines/utilities';
import { openTab, signIn } from './device';

/** P-101, with no tag on V-101B. */
export const partlyTaggedPump: MachineDefinition = {
  ...feedPump,
  points: feedPump.points.map(point => ({
    ...point,
    isUntagged: point.code === 'V-101B',
  })),
};

export async function openPumpAsPlanner(page: Page): Promise<void> {
  await signIn(page, demoLogins.planner);
  await openTab(page, 'Plant');
  await page.getByRole('button', { name: /^P-101/ }).click();
}
