import { colors } from '@cutline/design-tokens';
import {
  buildTable,
  discardSettledPicks,
  formatFirstChance,
  formatOrdinal,
  formatPlayoffChance,
  type Standings,
  type TeamOverview,
} from '@cutline/shared';
import { useEffect, useState } from 'react';
import { Row } from '../../ui/layout';
import { Toolbar } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LoadingState, QueryContent } from '../../ui/states';
import { StatTile } from '../../ui/StatTile';
import { useStandings } from '../standings/standingsQuery';
import { PickList } from './PickList';
import { updatePicks, usePicks } from './picksStore';
import { useOutlook } from './useOutlook';
import { WhatWeNeed } from './WhatWeNeed';

const VIEWS = [
  { value: 'picks', label: 'Play it out' },
  { value: 'needs', label: 'What we need' },
];

function PredictContent({ standings, teamId }: { standings: Standings; teamId: string }) {
  const { conference, teams, games, rows } = standings;
  const [view, setView] = useState('picks');
  const picks = usePicks(teamId);
  const outlook = useOutlook(standings, teamId, picks);
  const projectedRank = buildTable(teams, games, picks).find((row) => row.teamId === teamId)?.rank;
  const chances =
    Object.keys(picks).length === 0 ? rows.find((row) => row.teamId === teamId) : outlook?.row;
  const hasPlayoffs = conference.playoffSpots > 0;

  useEffect(
    () => updatePicks(teamId, (stored) => discardSettledPicks(stored, games)),
    [teamId, games],
  );

  return (
    <>
      <Toolbar>
        <Row>
          <StatTile
            label="Projected"
            value={projectedRank ? formatOrdinal(projectedRank) : '–'}
            color={colors.accent}
          />
          <StatTile label="1st place" value={chances ? formatFirstChance(chances) : '…'} />
          {hasPlayoffs && (
            <StatTile
              label="Playoffs"
              value={chances ? formatPlayoffChance(chances, conference.playoffSpots) : '…'}
            />
          )}
        </Row>
        <SegmentedControl
          role="radio"
          label="Predict view"
          options={VIEWS}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      {view === 'picks' ? (
        <PickList standings={standings} teamId={teamId} />
      ) : (
        <ScreenScrollView tabIndex={0}>
          {outlook ? <WhatWeNeed outlook={outlook} hasPlayoffs={hasPlayoffs} /> : <LoadingState />}
        </ScreenScrollView>
      )}
    </>
  );
}

export function Predict({ overview: { team, conference } }: { overview: TeamOverview }) {
  return (
    <QueryContent query={useStandings(conference.id)} subject="This table">
      {(standings) => <PredictContent standings={standings} teamId={team.id} />}
    </QueryContent>
  );
}
