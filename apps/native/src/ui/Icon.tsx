import { colors } from '@cutline/design-tokens';
import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({
  name,
  size = 20,
  color = colors.textMuted,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
