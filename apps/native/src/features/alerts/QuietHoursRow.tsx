import { formatWallTime } from '@cutline/shared';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/rows';
import { useAccountStore } from '../account/accountStore';

export function QuietHoursRow() {
  const navigation = useAppNavigation();
  const { quietOn, quietStart, quietEnd } = useAccountStore((state) => state.quietHours);
  const detail = quietOn ? `${formatWallTime(quietStart)} to ${formatWallTime(quietEnd)}` : 'Off';
  return (
    <ListRow
      icon="moon-outline"
      title="Quiet hours"
      detail={detail}
      onPress={() => navigation.navigate('QuietHours')}
    />
  );
}
