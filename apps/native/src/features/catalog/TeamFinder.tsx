import { colors } from '@cutline/design-tokens';
import {
  buildSearchIndex,
  createTeamSearch,
  describeConference,
  formatCount,
  type Catalog,
  type SearchEntry,
} from '@cutline/shared';
import { memo, startTransition, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/fields/TextField';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/rows';
import { Toolbar } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useFollowedTeamIds } from '../teams/follows';
import { ConferencePickers, NO_SELECTION } from './ConferencePickers';

/** About as many as show above the keyboard. */
const ROWS_WHILE_TYPING = 4;
const ROWS_PER_PAGE = 30;
const TYPING_PAUSE_MS = 500;

const ADD_ICON = <Icon name="add" size={24} color={colors.accent} />;
const FOLLOWED_ICON = <Icon name="checkmark" size={24} color={colors.accent} />;

interface TeamRowProps extends Pick<TeamFinderProps, 'onSelect'> {
  entry: SearchEntry;
  isFollowed: boolean;
}

const TeamRow = memo(function TeamRow({
  entry: { team, conference },
  isFollowed,
  onSelect,
}: TeamRowProps) {
  return (
    <ListRow
      title={team.name}
      detail={`${describeConference(conference)}${isFollowed ? ' · Following' : ''}`}
      trailing={isFollowed ? FOLLOWED_ICON : ADD_ICON}
      onPress={() => onSelect(team.id)}
    />
  );
});

interface TeamFinderProps {
  catalog: Catalog;
  initialQuery: string;
  onSelect: (teamId: string) => void;
}

export function TeamFinder({ catalog, initialQuery, onSelect }: TeamFinderProps) {
  const followedIds = useFollowedTeamIds();
  const [query, setQuery] = useState(initialQuery);
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const [selection, setSelection] = useState(NO_SELECTION);
  const index = useMemo(() => buildSearchIndex(catalog), [catalog]);
  const conferenceEntries = useMemo(
    () => index.filter(({ conference }) => conference.id === selection.conferenceId),
    [index, selection.conferenceId],
  );
  const conference = conferenceEntries[0]?.conference;
  const search = useMemo(
    () => createTeamSearch(conferenceEntries.length > 0 ? conferenceEntries : index),
    [conferenceEntries, index],
  );
  const isSearching = query.trim() !== '';
  const entries = isSearching ? search(query) : conferenceEntries;

  function changeQuery(text: string): void {
    setQuery(text);
    setRowCount(ROWS_WHILE_TYPING);
  }

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setRowCount(ROWS_PER_PAGE)),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <>
      <Toolbar>
        <TextField
          label="Search by club"
          placeholder="Club, age or birth year"
          value={query}
          onChangeText={changeQuery}
          maxLength={100}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      </Toolbar>
      <ScreenScrollView keyboardDismissMode="on-drag">
        <View style={{ display: isSearching ? 'none' : 'flex' }}>
          <ConferencePickers catalog={catalog} selection={selection} onChange={setSelection} />
        </View>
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
        {isSearching && entries.length === 0 && (
          <Text color={colors.textMuted}>
            No teams match. Check the spelling, or try just the club’s name.
          </Text>
        )}
        {/* Keyed by index, so that a keystroke updates the rows instead of mounting new ones. */}
        {entries.slice(0, rowCount).map((entry, rowIndex) => (
          <TeamRow
            key={rowIndex}
            entry={entry}
            isFollowed={followedIds.includes(entry.team.id)}
            onSelect={onSelect}
          />
        ))}
        {rowCount >= ROWS_PER_PAGE && entries.length > rowCount && (
          <Button
            variant="text"
            label="Show more"
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        )}
      </ScreenScrollView>
    </>
  );
}
