import type { EnergyPoint, TestPoint } from '../services/api';

export type CataloguePoint = EnergyPoint | TestPoint;
