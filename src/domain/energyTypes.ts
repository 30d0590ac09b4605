import type { EnergyType } from '../services/api';

export const ENERGY_TYPES = [
  'electrical',
  'pneumatic',
  'hydraulic',
  'mechanical',
  'thermal',
  'chemical',
  'gravitational',
  'other',
] as const satisfies EnergyType[];
