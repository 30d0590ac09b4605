import type {
  Account,
  Eligibility,
  EnergyType,
  OverrideNotice,
  Person,
  Session,
  User,
} from '../../src/services/api';
import { ids } from './ids';

const energyTypes: EnergyType[] = [
  'electrical',
  'pneumatic',
  'hydraulic',
  'mechanical',
  'thermal',
  'chemical',
  'gravitational',
  'other',
];

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: ids.user,
    name: 'Ana Souza',
    email: 'ana.souza@example.com',
    profileId: ids.profile,
    profileName: 'Authorised locker',
    active: true,
    hasPassword: true,
    createdAt: '2026-03-02T08:00:00Z',
    ...overrides,
  };
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return { id: ids.user, name: 'Ana Souza', active: true, ...overrides };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    permissions: ['view', 'lock', 'test'],
    user: buildUser(),
    ...overrides,
  };
}

export function buildEligibility(
  overrides: Partial<Eligibility> = {},
): Eligibility {
  const result = {
    isEligible: true,
    endsAt: '2099-09-15T00:00:00Z',
    code: 'training_expired',
    reason: 'training expired',
  } as const;
  return {
    siteId: ids.site,
    energyType: 'electrical',
    lock: result,
    test: result,
    training: { status: 'valid', validTo: '2099-09-14' },
    healthCertificate: { status: 'valid', validTo: '2099-12-31' },
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    user: buildUser(),
    permissions: ['view', 'lock', 'test'],
    eligibility: energyTypes.map(energyType =>
      buildEligibility({ energyType }),
    ),
    notices: [],
    ...overrides,
  };
}

export function buildNotice(
  overrides: Partial<OverrideNotice> = {},
): OverrideNotice {
  return {
    id: ids.notice,
    permitId: ids.permit,
    permitNumber: 'WP-2027-0142',
    pointCode: 'Q-101',
    lockNumber: '0417',
    removedByName: 'Dana Whitfield',
    reason: 'Left the site with the key.',
    at: '2027-01-08T09:30:00Z',
    ...overrides,
  };
}
