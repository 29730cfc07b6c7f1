import { compareStrings, formatAgeGroup, type Catalog } from '@cutline/shared';
import { sortBy, uniq } from 'es-toolkit/array';
import { SelectField } from '../../ui/fields/SelectField';
import { Column } from '../../ui/layout';
import { SectionHeader } from '../../ui/SectionHeader';

export const NO_SELECTION = { leagueId: '', ageGroup: '', conferenceId: '' };
type Selection = typeof NO_SELECTION;

interface ConferencePickersProps {
  catalog: Catalog;
  selection: Selection;
  onChange: (selection: Selection) => void;
}

export function ConferencePickers({
  catalog,
  selection: { leagueId, ageGroup, conferenceId },
  onChange,
}: ConferencePickersProps) {
  const leagueConferences = catalog.conferences.filter(
    (conference) => conference.leagueId === leagueId,
  );
  const ageGroups = uniq(
    sortBy(leagueConferences, [
      'gender',
      (conference) => Number.parseInt(conference.ageGroup.slice(1), 10),
    ]).map(formatAgeGroup),
  );
  const conferences = leagueConferences
    .filter((conference) => formatAgeGroup(conference) === ageGroup)
    .sort((first, second) => compareStrings(first.name, second.name));
  const toOption = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

  return (
    <Column gap="sm">
      <SectionHeader title="Or browse" />
      <SelectField
        label="League"
        value={leagueId}
        options={[{ value: '', label: 'Choose a league' }, ...catalog.leagues.map(toOption)]}
        onChange={(value) => onChange({ ...NO_SELECTION, leagueId: value })}
      />
      <SelectField
        label="Age group"
        value={ageGroup}
        isDisabled={!leagueId}
        options={[
          { value: '', label: 'Choose an age group' },
          ...ageGroups.map((value) => ({ value, label: value })),
        ]}
        onChange={(value) => onChange({ ...NO_SELECTION, leagueId, ageGroup: value })}
      />
      <SelectField
        label="Conference"
        value={conferenceId}
        isDisabled={!ageGroup}
        options={[{ value: '', label: 'Choose a conference' }, ...conferences.map(toOption)]}
        onChange={(value) => onChange({ leagueId, ageGroup, conferenceId: value })}
      />
    </Column>
  );
}
