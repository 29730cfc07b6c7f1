import { colors } from '@cutline/design-tokens';
import { Tag } from '../../ui/Tag';

export function MovedTag() {
  return <Tag isFilled icon="swap-horizontal" label="Moved" color={colors.warning} />;
}
