import { applyAlpha, palette } from '@cutline/design-tokens';
import { getTeamInitials, hashString, shortenTeamName } from '@cutline/shared';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from './Text';

const TEAM_COLORS = Object.values(palette);
const SHIELD_PATH = 'M20 2 36 7v13c0 9-7 15-16 18C11 35 4 29 4 20V7z';
/** Halves, a stripe, a sash and a chief, all inside the shield. */
const PATTERN_PATHS = [
  'M20 2v36C11 35 4 29 4 20V7z',
  'M15 3.6 20 2l5 1.6v32.3L20 38l-5-2.1z',
  'M28 4.5 36 7v6L13 34.7 6.5 28z',
  'M4 7 20 2l16 5v5H4z',
];

/** The feeds have no club colors, so a club gets a stable one from its name. */
export function getTeamColor(name: string): string {
  return (
    TEAM_COLORS[(hashString(shortenTeamName(name)) >>> 8) % TEAM_COLORS.length] ?? palette.cyan
  );
}

/** Shows a generated badge until the crest has loaded, and for good if it never does. */
export function TeamBadge({
  name,
  crestUrl,
  size = 40,
}: {
  name: string;
  crestUrl?: string | null;
  size?: number;
}) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const color = getTeamColor(name);
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      {(!crestUrl || loadedUrl !== crestUrl) && (
        <>
          <Svg width={size} height={size} viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
            <Path
              d={PATTERN_PATHS[(hashString(shortenTeamName(name)) >>> 16) % PATTERN_PATHS.length]}
              fill={applyAlpha(color, 0.24)}
            />
            <Path d={SHIELD_PATH} fill={applyAlpha(color, 0.14)} stroke={color} strokeWidth={1.5} />
          </Svg>
          <Text variant="number" allowFontScaling={false} style={{ fontSize: size * 0.34 }}>
            {getTeamInitials(name)}
          </Text>
        </>
      )}
      {crestUrl ? (
        <Image
          source={{ uri: crestUrl }}
          resizeMode="contain"
          onLoad={() => setLoadedUrl(crestUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
