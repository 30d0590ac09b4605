import type { AuditEntityType } from '../../services/api';

export const AUDIT_FILTERS = [
  'all',
  'people',
  'qualifications',
  'points',
  'trees',
  'plant',
  'access',
] as const;

export type AuditFilter = (typeof AUDIT_FILTERS)[number];

export const filterEntityTypes: Record<
  AuditFilter,
  AuditEntityType[] | undefined
> = {
  all: undefined,
  people: ['user', 'password', 'access_code'],
  qualifications: ['training', 'health_certificate', 'qualification_type'],
  points: ['energy_point', 'test_point'],
  trees: ['tree'],
  plant: ['location', 'equipment', 'floor_plan', 'panorama'],
  access: ['profile', 'api_key'],
};
