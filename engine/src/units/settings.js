// `units` is `{ distanceUnit, poolUnit }`, as the profile stores them.

const METRIC_UNITS = { distanceUnit: 'km', poolUnit: 'm' };

const NON_METRIC_REGIONS = [
  { regionCodes: ['US', 'AS', 'GU', 'MP', 'VI'], units: { distanceUnit: 'mi', poolUnit: 'yd' } },
  { regionCodes: ['GB', 'GG', 'IM', 'JE', 'LR'], units: { distanceUnit: 'mi', poolUnit: 'm' } },
];

/** Returns the usual units of an ISO 3166-1 regionCode. An unknown or null region is metric. */
export function getRegionUnits(regionCode) {
  const region = NON_METRIC_REGIONS.find(({ regionCodes }) => regionCodes.includes(regionCode));
  return region?.units ?? METRIC_UNITS;
}

/** Returns the unit of sport's distances and paces. Open-water swims follow poolUnit too. */
export function getSportUnit(sport, { distanceUnit, poolUnit }) {
  return sport === 'swim' ? poolUnit : distanceUnit;
}
