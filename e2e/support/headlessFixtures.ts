import type { ApiSession } from '../../dev/demo/ApiSession';
import type { Permit, PermitEventList } from '../../src/services/api';
import { test as base } from './fixtures';
import { HeadlessPhone } from './HeadlessPhone';

export { expect } from './fixtures';

export const test = base.extend<{ phone: HeadlessPhone }>({
  phone: async ({ server }, use) => {
    const phone = new HeadlessPhone(server.url);
    await phone.restart();
    await use(phone);
    phone.terminate();
  },
});

/** Lists the permit's events that stem from an action sent by the app, oldest first. */
export async function listActionEvents(session: ApiSession, permit: Permit) {
  const { items } = await session.get<PermitEventList>(
    `/permits/${permit.id}/events?limit=200`,
  );
  return items.filter(event => event.actionId).reverse();
}
