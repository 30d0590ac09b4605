import { rawTimeZones } from '@vvo/tzdb';

import type { Option } from '../../components/OptionSheet';
import { sortNaturally } from '../../domain/naturalOrder';
import { joinDetails } from '../../i18n/format';
import { formatTimeZoneCity } from '../../i18n/formatTimeZoneCity';

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function toOption(timeZone: string): Option {
  const zone = rawTimeZones.find(({ group }) => group.includes(timeZone));
  return {
    value: timeZone,
    label: joinDetails(formatTimeZoneCity(timeZone), zone?.countryName),
    description: joinDetails(
      zone?.alternativeName,
      zone?.mainCities.join(', '),
    ),
  };
}

/**
 * Lists the time zones, starting with `firstTimeZone`, which may be an alias. The list is
 * static data, because Hermes does not implement Intl.supportedValuesOf.
 */
export function listTimeZoneOptions(firstTimeZone: string): Option[] {
  const names = sortNaturally(
    [...rawTimeZones.map(zone => zone.name), 'UTC'],
    formatTimeZoneCity,
  );
  return [...new Set([firstTimeZone, ...names])].map(toOption);
}
