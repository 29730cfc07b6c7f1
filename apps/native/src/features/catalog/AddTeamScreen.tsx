import { colors } from '@cutline/design-tokens';
import {
  buildSearchIndex,
  describeConference,
  formatCount,
  searchTeams,
  type Catalog,
  type SearchEntry,
} from '@cutline/shared';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/rows';
import { Screen, Toolbar } from '../../ui/Screen';
import { ScreenList } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { EmptyState, QueryContent } from '../../ui/states';
import { TeamBadge } from '../../ui/TeamBadge';
import { followTeams, replaceFollow, useFollow } from '../teams/follows';
import { ConferencePickers, NO_SELECTION } from './ConferencePickers';
import { useCatalog } from './useCatalog';

const TeamRow = memo(function TeamRow({
  entry: { team, conference },
  onSelect,
}: {
  entry: SearchEntry;
  onSelect: (teamId: string) => void;
}) {
  const isFollowed = useFollow(team.id) !== undefined;
  return (
    <ListRow
      title={team.name}
      detail={`${describeConference(conference)}${isFollowed ? ' · Following' : ''}`}
      leading={<TeamBadge name={team.name} size={36} />}
      trailing={<Icon name={isFollowed ? 'checkmark' : 'add'} size={24} color={colors.accent} />}
      onPress={() => onSelect(team.id)}
    />
  );
});

interface TeamResultsProps {
  catalog: Catalog;
  query: string;
  onSelect: (teamId: string) => void;
}

const TeamResults = memo(function TeamResults({ catalog, query, onSelect }: TeamResultsProps) {
  const [selection, setSelection] = useState(NO_SELECTION);
  const index = useMemo(() => buildSearchIndex(catalog), [catalog]);
  const conference = catalog.conferences.find(({ id }) => id === selection.conferenceId);
  const isSearching = query.trim() !== '';
  const conferenceEntries = conference
    ? index.filter((entry) => entry.conference === conference)
    : [];
  const entries = isSearching
    ? searchTeams(conference ? conferenceEntries : index, query)
    : conferenceEntries;

  return (
    <ScreenList
      data={entries}
      keyExtractor={({ team }) => `${team.conferenceId} ${team.id}`}
      renderItem={({ item }) => <TeamRow entry={item} onSelect={onSelect} />}
      keyboardDismissMode="on-drag"
      initialNumToRender={8}
      windowSize={2}
      ListHeaderComponent={
        <Column gap="sm">
          {!isSearching && (
            <ConferencePickers catalog={catalog} selection={selection} onChange={setSelection} />
          )}
          {(isSearching || conference) && (
            <SectionHeader
              title={`${formatCount(entries.length, 'team')} in ${conference?.name ?? 'all leagues'}`}
            />
          )}
          {isSearching && conference && (
            <Button
              variant="secondary"
              label="Search all leagues"
              onPress={() => setSelection(NO_SELECTION)}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            icon="search-outline"
            title="No teams match"
            message="Check the spelling, or try just the club’s name."
          />
        ) : null
      }
    />
  );
});

export function AddTeamScreen({ navigation, route: { params } }: ScreenProps<'AddTeam'>) {
  const catalogQuery = useCatalog();
  const [query, setQuery] = useState(params?.query ?? '');
  const deferredQuery = useDeferredValue(query);
  const replacedFollow = useFollow(params?.replacedTeamId ?? null);
  const selectTeam = useCallback(
    (teamId: string) => {
      if (replacedFollow) replaceFollow(replacedFollow, teamId);
      if (replacedFollow || followTeams([teamId])) navigation.popTo('Tabs', { screen: 'MyTeams' });
    },
    [navigation, replacedFollow],
  );

  return (
    <Screen title="Add team">
      <QueryContent query={catalogQuery} subject="The list of teams">
        {(catalog) => (
          <>
            <Toolbar>
              <TextField
                label="Search by club"
                placeholder="Club, age or birth year"
                value={query}
                onChangeText={setQuery}
                maxLength={100}
                autoCorrect={false}
                autoCapitalize="none"
                returnKeyType="search"
                clearButtonMode="while-editing"
              />
            </Toolbar>
            <TeamResults catalog={catalog} query={deferredQuery} onSelect={selectTeam} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
