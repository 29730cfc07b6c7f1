import { advanceTeams } from '../dev/server/demo/tournaments';
import { getButton, getText, tapButton, tapTab, turnOnAllAlerts } from './support/actions';
import { expect, test } from './support/fixtures';
import { buildTestSeason, EVENTS, TEAMS } from './support/season';

test.beforeEach(({ backend }) => {
  backend.season = buildTestSeason({ hasTournaments: true });
});

test('events: a tournament goes from unposted, through its groups, to the final', async ({
  openApp,
  backend,
}) => {
  const tournament = backend.season.tournaments[2];
  const page = await openApp();
  const postResults = async (games, result) => {
    // By default the team listed earlier wins, and Harbor FC is listed first.
    for (const game of games)
      Object.assign(
        game,
        result ?? {
          score:
            tournament.teams.indexOf(game.home) < tournament.teams.indexOf(game.away)
              ? [2, 0]
              : [0, 2],
        },
      );
    advanceTeams(tournament);
    await backend.publish();
    await tapButton(page, 'Refresh');
  };
  const selectGames = (...numbers) =>
    tournament.games.filter(({ number }) => numbers.includes(number));
  const conditions = page.getByText(/^If /);

  await turnOnAllAlerts(page, TEAMS.harborGirls);
  await page.goto('/events');
  await tapButton(page, /Capital Invitational/);
  await expect(getText(page, "Schedule not posted yet — we'll alert you.")).toBeVisible();

  await test.step('the schedule is posted', async () => {
    tournament.isPosted = true;
    await backend.publish();
    await expect(
      getText(page, 'Harbor FC U15: The Capital Invitational schedule is posted'),
    ).toBeVisible();
    await tapTab(page, 'Next games');
    await expect(conditions).toHaveCount(8);
    await expect(
      getText(page, 'If we win Group A and Acequia SC finish 2nd in Group B'),
    ).toBeVisible();
  });

  await test.step('the groups end', async () => {
    await postResults(selectGames(undefined));
    await expect(getText(page, 'We’re in this game')).toBeVisible();
    await expect(conditions).toHaveCount(4);
    await expect(getText(page, 'If we lose Game 1 and Acequia SC lose Game 2')).toBeVisible();
  });

  await test.step('the semi-finals go to penalties', async () => {
    await postResults(selectGames(1, 2), { score: [1, 1], shootout: [5, 4] });
    await expect(conditions).toHaveCount(0);
    await expect(getText(page, 'Final · Game 4')).toBeVisible();
    await tapTab(page, 'Bracket');
    await expect(getButton(page, /^#1 .*Harbor FC 1 \(5\) Towpath Athletic 1 \(4\)/)).toBeVisible();
    await expect(getText(page, 'Consolation games')).toBeVisible();
    await page.screenshot({ path: '.cache/screenshots/390/event-bracket-path.png' });
  });

  await postResults(selectGames(3, 4));
  await tapTab(page, 'Next games');
  await expect(getText(page, 'Champions')).toBeVisible();
});

test('events: a team that misses the knockout is told that it is out', async ({
  openApp,
  backend,
}) => {
  for (const game of backend.season.tournaments[0].games.filter(({ number }) => !number))
    game.score ??= [0, 0];
  const page = await openApp(`/teams/${TEAMS.redwoodGirls}/events/${EVENTS.cup}`);
  await tapTab(page, 'Next games');
  await expect(getText(page, 'We’re out')).toBeVisible();
});

test('events: a showcase shows our games first, the others on a tap, and no bracket', async ({
  openApp,
}) => {
  const page = await openApp(`/teams/${TEAMS.harborGirls}?segment=events`);
  await tapButton(page, /Desert Showcase/);
  await expect(getButton(page, /^Tournament.*Harbor FC/).first()).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('tab')).toHaveText(['Schedule', 'Teams']);
  await tapButton(page, 'Show 11 other games');
  await expect(getButton(page, /^Sun, Oct 25 · /)).toHaveCount(11);
});
