import { expect, test } from 'vitest';
import { buildSearchIndex, createTeamSearch } from './search';

const index = buildSearchIndex({
  conferences: [
    {
      id: 'girls',
      leagueId: 'ECNL',
      season: '2026-27',
      gender: 'GIRLS',
      ageGroup: 'U15',
      name: 'Texas',
    },
    {
      id: 'boys',
      leagueId: 'MLS_NEXT',
      season: '2026-27',
      gender: 'BOYS',
      ageGroup: 'U13',
      name: 'Homegrown Frontier',
    },
  ],
  teams: [
    {
      id: 'bay-girls',
      conferenceId: 'girls',
      name: 'BVSC ECNL G2011/12',
      clubName: 'Bay View Soccer Club',
    },
    {
      id: 'atletico-girls',
      conferenceId: 'girls',
      name: 'Atlético St. John’s ECNL G11',
      clubName: 'Atlético St. John’s',
    },
    {
      id: 'atletico-boys',
      conferenceId: 'boys',
      name: 'Atlético Texas U13',
      clubName: 'Atlético Texas',
    },
  ],
});

test.each([
  ['bvsc u15 girls', ['bay-girls']],
  ['GIRLS U-15 Bay view', ['bay-girls']],
  ['2012 bay', ['bay-girls']],
  ['atletico 2014', ['atletico-boys']],
  ['ATLÉTICO 2011', ['atletico-girls']],
  ['st johns', ['atletico-girls']],
  ['texas', ['atletico-boys', 'bay-girls', 'atletico-girls']],
  ['(.*', []],
])('"%s" finds %o', (query, expectedIds) => {
  expect(createTeamSearch(index)(query).map(({ team }) => team.id)).toEqual(expectedIds);
});

test('typing and deleting give the same results as fresh searches', () => {
  const search = createTeamSearch(index);
  for (const query of ['t', 'texas', 'texas under', 'texas under 15', 'texas', 'bay'])
    expect(search(query)).toEqual(createTeamSearch(index)(query));
});
