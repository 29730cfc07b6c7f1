import { spacing } from '@cutline/design-tokens';
import { formatAge } from '@cutline/shared';
import { StyleSheet } from 'react-native';
import { useRefresh } from '../lib/cache/useRefresh';
import { useDeviceTime } from '../lib/time';
import { Button } from './Button';
import { Row, sharedStyles } from './layout';
import { Text } from './Text';

interface FreshnessProps {
  /** When this device received the data, in epoch milliseconds. */
  receivedAt: number;
  /** When the server last checked the league. */
  checkedAt?: string | null;
}

/** States the age of the data, with a button that does what pull-to-refresh does. */
export function Freshness({ receivedAt, checkedAt }: FreshnessProps) {
  const { now, zone } = useDeviceTime();
  const { refresh, isRefreshing } = useRefresh();
  const leagueAge = checkedAt ? `\nLeague checked ${formatAge(checkedAt, now, zone)}` : '';
  return (
    <Row style={styles.row}>
      <Text
        variant="caption"
        style={sharedStyles.flexible}
      >{`Updated ${formatAge(receivedAt, now, zone)}${leagueAge}`}</Text>
      <Button
        variant="text"
        icon="refresh"
        label="Refresh"
        isBusy={isRefreshing}
        onPress={refresh}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch target is taller than the text, and would otherwise widen the gaps around it.
  row: { marginVertical: -spacing.xs },
});
