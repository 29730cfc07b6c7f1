import type { Units } from '@cutline/shared';
import { useLocales } from 'expo-localization';
import { createContext, use } from 'react';

export const UnitsContext = createContext<Units>({ temperature: 'fahrenheit', distance: 'miles' });

/** Called once at the root, because every use of `useLocales` makes a native call and adds a listener. */
export function useDeviceUnits(): Units {
  const [{ temperatureUnit, measurementSystem, regionCode }] = useLocales();
  const isUnitedStates = regionCode === 'US';
  const temperature = temperatureUnit ?? (isUnitedStates ? 'fahrenheit' : 'celsius');
  const usesMiles = measurementSystem ? measurementSystem !== 'metric' : isUnitedStates;
  return { temperature, distance: usesMiles ? 'miles' : 'kilometers' };
}

export function useUnits(): Units {
  return use(UnitsContext);
}
