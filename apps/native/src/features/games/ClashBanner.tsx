import { formatDistance, formatDuration, formatTime, type Clash, type Game } from '@cutline/shared';
import { useDeviceTime } from '../../lib/time';
import { useUnits } from '../../lib/units';
import { Banner } from '../../ui/Banner';

export function ClashBanner({
  clash,
  getOwnerName,
}: {
  clash: Clash;
  getOwnerName: (game: Game) => string;
}) {
  const { kind, first, second, gapMinutes, distanceKm } = clash;
  const zone = useDeviceTime((time) => time.zone);
  const units = useUnits();
  const describeGame = (game: Game) =>
    `${getOwnerName(game)} at ${formatTime(game.kickoffUtc ?? 0, zone)}`;
  const distanceNote =
    distanceKm === null
      ? 'We don’t know how far apart the fields are.'
      : `The fields are about ${formatDistance(distanceKm, units)} apart in a straight line.`;
  const sentences = [
    `${describeGame(first)} and ${describeGame(second)}.`,
    kind === 'TRAVEL' && `That leaves about ${formatDuration(gapMinutes)} between games.`,
    first.venueId !== null && first.venueId === second.venueId
      ? 'Both are at the same venue.'
      : distanceNote,
  ];
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={kind === 'OVERLAP' ? 'Games overlap' : 'Tight trip between games'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
