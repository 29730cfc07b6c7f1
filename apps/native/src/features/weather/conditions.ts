import type { ForecastHour } from '@cutline/shared';
import type { IconName } from '../../ui/Icon';

/** Matched by pattern, because WeatherKit publishes no complete list of condition codes. */
const ICON_PATTERNS: [pattern: RegExp, day: IconName, night?: IconName][] = [
  [/storm|hurricane/i, 'thunderstorm'],
  [/snow|flurries|blizzard|sleet|hail|wintry|freezing|frigid/i, 'snow'],
  [/rain|drizzle|showers/i, 'rainy'],
  [/wind|breezy|blowing/i, 'flag'],
  [/partlycloudy/i, 'partly-sunny', 'cloudy-night'],
  [/clear|hot/i, 'sunny', 'moon'],
  [/cloudy|fog|haze|smoky/i, 'cloudy'],
];

export function getConditionIcon({ condition, isDaylight }: ForecastHour): IconName {
  const [, dayIcon = 'thermometer-outline', nightIcon = dayIcon] =
    ICON_PATTERNS.find(([pattern]) => pattern.test(condition)) ?? [];
  return isDaylight ? dayIcon : nightIcon;
}

/** "PartlyCloudy" becomes "Partly cloudy". */
export function describeCondition({ condition }: ForecastHour): string {
  return condition.replace(/\B[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}
