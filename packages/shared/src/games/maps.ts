import type { Game, Venue } from '../model/game';
import { formatDate, formatTimeWithZone } from '../time/format';
import { describeField, describeMatchup } from './describe';
import { isCalledOff } from './results';
import { getGameDate } from './timing';

/** Builds the map hand-off link for a `Platform.OS` value. Any other value gets a web link. */
export function buildMapUrl(venue: Venue, platform: string): string {
  const query = encodeURIComponent(
    venue.hasExactCoordinates
      ? `${venue.lat},${venue.lon}`
      : [venue.name, venue.address].filter(Boolean).join(', '),
  );
  if (platform === 'ios') return `https://maps.apple.com/?q=${query}`;
  if (platform === 'android') return `geo:0,0?q=${query}`;
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}

/** Builds plain text for a group chat. It uses the field's zone, since readers can be anywhere. */
export function buildGameMessage(game: Game, venue: Venue | undefined, deviceZone: string): string {
  const zone = game.timeZone ?? deviceZone;
  const date = getGameDate(game, zone);
  const time = game.kickoffUtc ? formatTimeWithZone(game.kickoffUtc, zone) : 'time TBD';
  return [
    isCalledOff(game) && game.status,
    describeMatchup(game),
    date ? `${formatDate(date)}, ${time}` : 'Date TBD',
    describeField(game),
    venue?.address,
    venue && buildMapUrl(venue, 'web'),
  ]
    .filter(Boolean)
    .join('\n');
}
