import { colors } from '@cutline/design-tokens';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SEGMENT_COUNT = 20;

function buildSegments(firstIndex: number, endIndex: number): string {
  return Array.from(
    { length: endIndex - firstIndex },
    (_, index) => `M${(firstIndex + index) * 12 + 3},0h10l-3,12h-10z`,
  ).join('');
}

/** A slanted segmented bar. It is decorative: the percentage must also appear as text. */
export function Meter({ percent, color }: { percent: number; color: string }) {
  const filledCount = Math.round((percent / 100) * SEGMENT_COUNT);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={12}
        viewBox={`0 0 ${SEGMENT_COUNT * 12 + 1} 12`}
        preserveAspectRatio="none"
      >
        <Path d={buildSegments(0, filledCount)} fill={color} />
        <Path d={buildSegments(filledCount, SEGMENT_COUNT)} fill={colors.border} />
      </Svg>
    </View>
  );
}
