import { buildAccount } from './account';
import { buildEquipment, buildLocation } from './catalogue';
import { buildId, ids } from './ids';

export const planner = buildAccount({
  permissions: ['view', 'manage_catalogue'],
});

export const site = buildLocation({ timeZone: 'Europe/London' });

export const utilities = buildLocation({
  id: buildId(900),
  parentId: ids.site,
  name: 'Utilities',
  kind: 'area',
  path: 'Riverside Mill › Utilities',
});

export const pumpHouse = buildLocation({
  id: buildId(901),
  parentId: utilities.id,
  name: 'Pump house',
  kind: 'unit',
  path: 'Riverside Mill › Utilities › Pump house',
});

export const locations = [site, utilities, pumpHouse];

/** M-1 to M-<count>, directly under the site. */
export function buildEquipmentList(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildEquipment({ id: buildId(1000 + index), code: `M-${index + 1}` }),
  );
}
