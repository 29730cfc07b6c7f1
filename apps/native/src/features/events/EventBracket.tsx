import {
  buildGroupTable,
  layOutBracket,
  nameDecidedSides,
  shortenTeamNames,
  type EventGroup,
} from '@cutline/shared';
import { useMemo, useState } from 'react';
import { Deferred } from '../../ui/Deferred';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { GOAL_COLUMNS, POINTS_COLUMN, RECORD_COLUMNS } from '../standings/columns';
import { LeagueTable } from '../standings/LeagueTable';
import { BracketTree } from './BracketTree';
import { EventGameRow } from './EventGameRow';
import type { EventViewProps } from './EventSchedule';

/** Beyond this many rounds, later games are screens apart, so the tree can start at a later round. */
const MAX_COMPACT_ROUNDS = 3;

function GroupTable({ detail, teamId, group }: EventViewProps & { group: EventGroup }) {
  const { rows } = buildGroupTable(group, detail);
  const names = shortenTeamNames(detail.entrants.filter(({ id }) => group.teamIds.includes(id)));
  // Some organizers publish a group's points without its games.
  const hasPointsOnly = rows.every((row) => row.played === 0) && rows.some((row) => row.points > 0);
  return (
    <>
      <SectionHeader title={group.name} />
      <LeagueTable
        rows={rows}
        names={names}
        keyColumns={[POINTS_COLUMN, ...(hasPointsOnly ? [] : RECORD_COLUMNS)]}
        detailColumns={hasPointsOnly ? [] : GOAL_COLUMNS}
        highlightedTeamId={teamId}
      />
    </>
  );
}

function Knockout({ detail, teamId }: EventViewProps) {
  const [firstColumn, setFirstColumn] = useState(0);
  const fullLayout = useMemo(() => layOutBracket(detail), [detail]);
  const games = useMemo(() => nameDecidedSides(detail), [detail]);
  const visibleSlots = fullLayout.nodes
    .filter(({ column }) => column >= firstColumn)
    .map(({ slot }) => slot);
  const layout =
    firstColumn === 0 ? fullLayout : layOutBracket({ groups: [], slots: visibleSlots });
  const startOptions = Array.from(
    { length: fullLayout.columnCount - MAX_COMPACT_ROUNDS + 1 },
    (_, column) => ({
      value: column,
      label:
        column === 0
          ? 'All'
          : `Last ${2 * fullLayout.nodes.filter((node) => node.column === column).length}`,
    }),
  );
  const consolationGames = games.filter((game) =>
    fullLayout.consolationSlots.some(({ gameId }) => gameId === game.id),
  );

  return (
    <>
      {layout.nodes.length > 0 && (
        <>
          <SectionHeader title="Knockout" />
          {startOptions.length > 1 && (
            <SegmentedControl
              role="radio"
              label="First round shown"
              options={startOptions}
              value={firstColumn}
              onChange={setFirstColumn}
            />
          )}
          <BracketTree
            layout={layout}
            getGame={(slot) => games.find(({ id }) => id === slot.gameId)}
            teamId={teamId}
          />
        </>
      )}
      {consolationGames.length > 0 && <SectionHeader title="Consolation games" />}
      {consolationGames.map((game) => (
        <EventGameRow key={game.id} game={game} teamId={teamId} />
      ))}
    </>
  );
}

export function EventBracket({ detail, teamId }: EventViewProps) {
  const ownGroup = detail.groups.find((group) => group.teamIds.includes(teamId));
  return (
    <>
      {ownGroup && <GroupTable detail={detail} teamId={teamId} group={ownGroup} />}
      <Knockout detail={detail} teamId={teamId} />
      <Deferred>
        {detail.groups
          .filter((group) => group !== ownGroup)
          .map((group) => (
            <GroupTable key={group.name} detail={detail} teamId={teamId} group={group} />
          ))}
      </Deferred>
    </>
  );
}
