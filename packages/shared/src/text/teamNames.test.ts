import { expect, test } from 'vitest';
import { shortenTeamName, shortenTeamNames } from './teamNames';

test.each([
  ['Harbor Surf - ECNL G2011/12', 'Harbor Surf'],
  ['Harbor FC (CA) ECNL RL G08/07', 'Harbor FC (CA)'],
  ['Harbor Stars White Pre-ECNL G14 II', 'Harbor Stars White II'],
  ['FC 1974 Harbor Pre-ECNL B2015', 'FC 1974 Harbor'],
  ['Harbor 2007 FC ECNL B10', 'Harbor 2007 FC'],
  ['Harbor FC 2012 Red', 'Harbor FC Red'],
  ['Winston-Harbor U16 AD', 'Winston-Harbor AD'],
  ['ECNL', 'ECNL'],
])('shortens %s to %s', (name, expected) => {
  expect(shortenTeamName(name)).toBe(expected);
});

test('keeps the words that tell two teams apart', () => {
  const teams = ['Harbor FC ECNL RL G08', 'Harbor FC ECNL RL G07', 'Delta SC ECNL RL G08'].map(
    (name) => ({ id: name, name }),
  );
  expect([...shortenTeamNames(teams).values()]).toEqual([
    'Harbor FC G08',
    'Harbor FC G07',
    'Delta SC',
  ]);
});
