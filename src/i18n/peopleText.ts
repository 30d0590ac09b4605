import { i18n } from '.';
import { sortPermissions } from '../domain/permissions';
import type { EnergyType, Permission } from '../services/api';

const DAYS_PER_YEAR = 365;

/** "2 years" or "90 days" */
export function formatValidityDays(dayCount: number): string {
  return dayCount % DAYS_PER_YEAR === 0
    ? i18n.t('qualifications.types.years', { count: dayCount / DAYS_PER_YEAR })
    : i18n.t('qualifications.types.days', { count: dayCount });
}

/** "Hydraulic, Pneumatic" */
export function formatEnergyTypes(energyTypes: readonly EnergyType[]): string {
  return energyTypes
    .map(energyType => i18n.t(`common.energyTypes.${energyType}`))
    .join(', ');
}

/** "View, Lock, Test" */
export function formatPermissions(permissions: readonly Permission[]): string {
  return sortPermissions(permissions)
    .map(permission => i18n.t(`profiles.permissions.${permission}.label`))
    .join(', ');
}
