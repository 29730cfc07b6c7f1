import type { Units } from '@cutline/shared';
import { useLocales } from 'expo-localization';

export function useUnits(): Units {
  const [{ temperatureUnit, measurementSystem, regionCode }] = useLocales();
  const isUnitedStates = regionCode === 'US';
  const usesMiles = measurementSystem ? measurementSystem !== 'metric' : isUnitedStates;
  return {
    temperature: temperatureUnit ?? (isUnitedStates ? 'fahrenheit' : 'celsius'),
    distance: usesMiles ? 'miles' : 'kilometers',
  };
}
