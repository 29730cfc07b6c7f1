import { MINUTE_MS, toCalendarDate, type Clock } from '@cutline/shared';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** Android has no event for a change of time zone, so the zone is polled along with the minute. */
const POLL_INTERVAL_MS = 3000;

interface DeviceTime {
  /** Epoch milliseconds. It is updated once a minute. */
  now: number;
  zone: string;
  today: string;
}

export const useDeviceTime = create<DeviceTime>(() => ({ now: 0, zone: 'UTC', today: '' }));

export function updateDeviceTime(clock: Clock): void {
  const now = clock.now();
  const zone = getCalendars()[0].timeZone ?? 'UTC';
  const previous = useDeviceTime.getState();
  if (
    zone === previous.zone &&
    Math.floor(now / MINUTE_MS) === Math.floor(previous.now / MINUTE_MS)
  )
    return;
  useDeviceTime.setState({ now, zone, today: toCalendarDate(now, zone) });
}

export function useDeviceTimeUpdates(clock: Clock): void {
  useEffect(() => {
    const update = () => updateDeviceTime(clock);
    const timer = setInterval(update, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', update);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
}
