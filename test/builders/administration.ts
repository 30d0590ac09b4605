import type {
  ApiKey,
  AuditEntry,
  HealthCertificate,
  Profile,
  QualificationType,
  Training,
  UserDetail,
  UserLock,
} from '../../src/services/api';
import { buildAccount, buildUser } from './account';
import { buildId, ids } from './ids';

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return { items, nextCursor };
}

export function buildAdministratorAccount() {
  return buildAccount({
    user: buildUser({
      id: buildId(970_001),
      name: 'Priya Nair',
      profileId: buildId(970_002),
      profileName: 'Administrator',
    }),
    permissions: ['view', 'manage_users'],
  });
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: ids.profile,
    name: 'Authorised locker',
    permissions: ['lock', 'test', 'view'],
    userCount: 3,
    ...overrides,
  };
}

export function buildQualificationType(
  overrides: Partial<QualificationType> = {},
): QualificationType {
  return {
    id: buildId(970_003),
    name: 'Electrical isolation',
    energyTypes: ['electrical'],
    validityDays: 730,
    ...overrides,
  };
}

export function buildTraining(overrides: Partial<Training> = {}): Training {
  const type = buildQualificationType();
  return {
    id: buildId(970_004),
    userId: ids.user,
    qualificationTypeId: type.id,
    qualificationTypeName: type.name,
    energyTypes: type.energyTypes,
    issuedAt: '2025-09-14',
    expiresAt: '2027-09-14',
    ...overrides,
  };
}

export function buildHealthCertificate(
  overrides: Partial<HealthCertificate> = {},
): HealthCertificate {
  return {
    id: buildId(970_005),
    userId: ids.user,
    fitForLockout: true,
    validFrom: '2026-06-01',
    validTo: '2027-06-01',
    ...overrides,
  };
}

export function buildUserDetail(
  overrides: Partial<UserDetail> = {},
): UserDetail {
  return {
    user: buildUser(),
    permissions: ['view', 'lock', 'test'],
    today: '2027-01-08',
    lockableEnergyTypes: ['electrical'],
    testableEnergyTypes: ['electrical'],
    health: { status: 'valid', validTo: '2027-06-01' },
    trainings: [buildTraining()],
    healthCertificates: [buildHealthCertificate()],
    locks: [],
    ...overrides,
  };
}

export function buildUserLock(overrides: Partial<UserLock> = {}): UserLock {
  return {
    id: ids.lock,
    permitId: ids.permit,
    permitNumber: 'WP-2027-0142',
    pointId: ids.energyPoint,
    pointCode: 'Q-101',
    lockNumber: '0417',
    appliedAt: '2027-01-08T09:12:00Z',
    ...overrides,
  };
}

export function buildApiKey(overrides: Partial<ApiKey> = {}): ApiKey {
  return {
    id: buildId(970_006),
    name: 'Historian',
    scopes: ['permits:read'],
    prefix: 'hasp_K7QM',
    createdAt: '2026-03-02T08:00:00Z',
    createdByName: 'Priya Nair',
    revoked: false,
    ...overrides,
  };
}

export function buildAuditEntry(
  overrides: Partial<AuditEntry> = {},
): AuditEntry {
  return {
    id: '1',
    at: new Date(2025, 2, 4, 9, 12).toISOString(),
    userName: 'Tomas Novak',
    action: 'updated',
    entityType: 'test_point',
    entityId: ids.testPoint,
    label: 'TP-101',
    changes: [
      {
        field: 'tolerance',
        valueType: 'text',
        oldValues: ['0.5'],
        newValues: ['5'],
      },
    ],
    ...overrides,
  };
}
