/** Returns the same UUID for the same `index`. */
export function buildId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** The ids of the builders' default records. */
export const ids = {
  user: buildId(900_001),
  issuer: buildId(900_002),
  profile: buildId(900_003),
  site: buildId(900_004),
  equipment: buildId(900_005),
  energyPoint: buildId(900_006),
  testPoint: buildId(900_007),
  permit: buildId(900_008),
  lock: buildId(900_009),
  notice: buildId(900_010),
  action: buildId(900_011),
};
