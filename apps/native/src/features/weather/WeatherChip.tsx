import { colors } from '@cutline/design-tokens';
import { formatTemperature, formatTimestamp } from '@cutline/shared';
import { useDeviceTime } from '../../lib/time';
import { useUnits } from '../../lib/units';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { getConditionIcon } from './conditions';
import type { GameWeather } from './useGameWeather';

const STATUS_LABELS = {
  SOON: 'Forecast soon',
  UNAVAILABLE: 'Forecast unavailable',
  LOADING: 'Forecast…',
};

export function WeatherChip({ weather }: { weather: GameWeather }) {
  const units = useUnits();
  const { now, zone } = useDeviceTime();
  if (weather.status === 'NONE') return null;
  if (weather.status !== 'READY') {
    return (
      <Row>
        <Tag icon="cloud-outline" label={STATUS_LABELS[weather.status]} />
      </Row>
    );
  }
  const hour = weather.kickoffHour;
  return (
    <Row canWrap>
      <Tag
        icon={getConditionIcon(hour)}
        color={colors.text}
        label={`${formatTemperature(hour.tempC, units)} · ${hour.precipPct}% precip`}
      />
      {weather.isStale && (
        <Text variant="caption">Updated {formatTimestamp(hour.fetchedAt, now, zone)}</Text>
      )}
    </Row>
  );
}
