import type {
  Changes,
  EnergyPoint,
  Equipment,
  Location,
  TestPoint,
} from '../../src/services/api';
import { ids } from './ids';

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: ids.site,
    siteId: ids.site,
    name: 'Riverside Mill',
    kind: 'site',
    path: 'Riverside Mill',
    version: 1,
    ...overrides,
  };
}

export function buildEquipment(overrides: Partial<Equipment> = {}): Equipment {
  return {
    id: ids.equipment,
    locationId: ids.site,
    siteId: ids.site,
    code: 'P-101',
    name: 'Boiler feed pump',
    description: '',
    archived: false,
    treeVersion: 1,
    treeStepCount: 2,
    hasTreeDraft: false,
    createdBy: ids.issuer,
    version: 1,
    ...overrides,
  };
}

export function buildEnergyPoint(
  overrides: Partial<EnergyPoint> = {},
): EnergyPoint {
  return {
    id: ids.energyPoint,
    equipmentId: ids.equipment,
    code: 'Q-101',
    name: 'Motor breaker',
    energyType: 'electrical',
    energyMagnitude: '400 V',
    device: 'Circuit breaker',
    method: 'Turn the handle to OFF and fit a hasp.',
    archived: false,
    createdBy: ids.issuer,
    version: 1,
    ...overrides,
  };
}

export function buildTestPoint(overrides: Partial<TestPoint> = {}): TestPoint {
  return {
    id: ids.testPoint,
    energyPointId: ids.energyPoint,
    code: 'TP-101',
    kind: 'measurement',
    method: 'Measure phase to phase at the motor terminals.',
    expectedValue: 0,
    unit: 'V',
    tolerance: 0.5,
    instrument: 'CAT III multimeter',
    archived: false,
    createdBy: ids.issuer,
    version: 1,
    ...overrides,
  };
}

/** A last page of `/sync` with no changes. */
export function buildChanges(overrides: Partial<Changes> = {}): Changes {
  return {
    cursor: 'cursor-1',
    hasMore: false,
    isReset: false,
    serverTime: new Date().toISOString(),
    locations: [],
    equipment: [],
    energyPoints: [],
    testPoints: [],
    floorPlans: [],
    panoramas: [],
    people: [],
    deletions: [],
    ...overrides,
  };
}
