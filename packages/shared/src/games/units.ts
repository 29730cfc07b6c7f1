const KILOMETERS_PER_MILE = 1.609344;

export interface Units {
  temperature: 'celsius' | 'fahrenheit';
  distance: 'kilometers' | 'miles';
}

export function formatTemperature(tempC: number, units: Units): string {
  return units.temperature === 'fahrenheit'
    ? `${Math.round(tempC * 1.8 + 32)}°F`
    : `${Math.round(tempC)}°C`;
}

export function convertDistance(kilometers: number, units: Units): number {
  return Math.round(units.distance === 'miles' ? kilometers / KILOMETERS_PER_MILE : kilometers);
}

export function formatWind(windKph: number, units: Units): string {
  return `${convertDistance(windKph, units)} ${units.distance === 'miles' ? 'mph' : 'km/h'}`;
}

export function formatDistance(kilometers: number, units: Units): string {
  return `${convertDistance(kilometers, units)} ${units.distance === 'miles' ? 'mi' : 'km'}`;
}
