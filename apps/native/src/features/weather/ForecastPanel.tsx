import { colors, spacing } from '@cutline/design-tokens';
import {
  convertDistance,
  formatHour,
  formatTemperature,
  formatTimestamp,
  formatWind,
  type ForecastHour,
  type Game,
  type GameForecast,
  type Venue,
} from '@cutline/shared';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useDeviceTime } from '../../lib/time';
import { useUnits } from '../../lib/units';
import { Icon } from '../../ui/Icon';
import { Column, Panel, Row } from '../../ui/layout';
import { InfoRow } from '../../ui/rows';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { describeCondition, getConditionIcon } from './conditions';
import { useGameWeather } from './useGameWeather';
import { WeatherAttribution } from './WeatherAttribution';

const CHART_HEIGHT = 40;
const CHART_PADDING = 6;
/** Keeps a change of one degree from filling the chart's height. */
const MIN_RANGE_CELSIUS = 5;

const STATUS_TEXTS = {
  SOON: { title: 'Forecast soon', detail: 'It appears 10 days before the game.' },
  UNAVAILABLE: { title: 'Forecast unavailable', detail: 'We’ll keep trying.' },
  LOADING: { title: 'Loading the forecast…' },
};

function TemperatureLine({ hours }: { hours: readonly ForecastHour[] }) {
  const temperatures = hours.map(({ tempC }) => tempC);
  const highest = Math.max(...temperatures);
  const range = Math.max(MIN_RANGE_CELSIUS, highest - Math.min(...temperatures));
  const points = temperatures.map((tempC, index) => ({
    x: `${(100 * (index + 0.5)) / hours.length}%`,
    y: CHART_PADDING + ((highest - tempC) / range) * (CHART_HEIGHT - 2 * CHART_PADDING),
  }));
  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {points.map(({ x, y }, index) => (
        <Line
          key={x}
          x1={x}
          y1={y}
          x2={points[index + 1]?.x ?? x}
          y2={points[index + 1]?.y ?? y}
          stroke={colors.accent}
          strokeWidth={2}
        />
      ))}
      {points.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={3.5} fill={colors.accent} />
      ))}
    </Svg>
  );
}

function HourlyChart({ hours, kickoffHour }: GameForecast) {
  const units = useUnits();
  const zone = useDeviceTime((time) => time.zone);
  const spokenHours = hours.map(
    (hour) =>
      `${formatHour(hour.hourUtc, zone)}: ${describeCondition(hour)}, ${formatTemperature(hour.tempC, units)}, ${hour.precipPct}% precipitation, wind ${formatWind(hour.windKph, units)}`,
  );
  const renderValues = (
    format: (hour: ForecastHour) => string,
    size: 'xs' | 'sm' | 'md',
    color: string,
  ) => (
    <Row gap="none">
      {hours.map((hour) => (
        <Text
          key={hour.hourUtc}
          variant="number"
          size={size}
          color={color}
          isCentered
          style={styles.cell}
        >
          {format(hour)}
        </Text>
      ))}
    </Row>
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={`Hourly forecast. ${spokenHours.join('. ')}`}
      gap="xs"
      style={styles.chart}
    >
      <View
        style={[
          styles.kickoffColumn,
          {
            left: `${(100 * hours.indexOf(kickoffHour)) / hours.length}%`,
            width: `${100 / hours.length}%`,
          },
        ]}
      />
      {renderValues(
        (hour) => formatHour(hour.hourUtc, zone).replace(' ', ''),
        'xs',
        colors.textMuted,
      )}
      <Row gap="none">
        {hours.map((hour) => (
          <View key={hour.hourUtc} style={styles.cell}>
            <Icon name={getConditionIcon(hour)} color={colors.text} />
          </View>
        ))}
      </Row>
      {renderValues((hour) => formatTemperature(hour.tempC, units).slice(0, -1), 'md', colors.text)}
      <View>
        <TemperatureLine hours={hours} />
      </View>
      <Text variant="label">Chance of precipitation</Text>
      {renderValues((hour) => `${hour.precipPct}%`, 'sm', colors.league)}
      <Text variant="label">Wind, {units.distance === 'miles' ? 'mph' : 'km/h'}</Text>
      {renderValues((hour) => String(convertDistance(hour.windKph, units)), 'sm', colors.text)}
    </Column>
  );
}

export function ForecastPanel({ game, venues }: { game: Game; venues: readonly Venue[] }) {
  const weather = useGameWeather(game, venues);
  const units = useUnits();
  const { now, zone } = useDeviceTime();
  if (weather.status === 'NONE') return null;

  return (
    <>
      <SectionHeader title={game.kickoffUtc ? 'Weather at kickoff' : 'Weather at midday'} />
      {weather.status === 'READY' ? (
        <Panel gap="xs">
          <Row gap="sm">
            <Icon name={getConditionIcon(weather.kickoffHour)} size={34} color={colors.text} />
            <Text variant="number" size="xxl">
              {formatTemperature(weather.kickoffHour.tempC, units)}
            </Text>
            <Column isFlexible>
              <Text variant="strong">{describeCondition(weather.kickoffHour)}</Text>
              <Text variant="caption" color={weather.isStale ? colors.warning : colors.textMuted}>
                Updated {formatTimestamp(weather.kickoffHour.fetchedAt, now, zone)}
              </Text>
            </Column>
          </Row>
          <HourlyChart {...weather} />
          <WeatherAttribution />
        </Panel>
      ) : (
        <InfoRow icon="cloud-outline" {...STATUS_TEXTS[weather.status]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: spacing.xs },
  cell: { flex: 1, alignItems: 'center' },
  kickoffColumn: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.accentSurface },
});
