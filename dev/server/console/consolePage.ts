import { colors } from '@cutline/design-tokens';
import { LEAGUE_NAMES, shortenTeamName, toZonedTime } from '@cutline/shared';
import { escape as escapeHtml, sortBy } from 'es-toolkit';
import { getSideName, getTeam, type DemoGame, type DemoSeason } from '../demo/model';
import type { Backend } from '../runner/backend';

const STYLE = `
body{background:${colors.background};color:${colors.text};font:15px/1.5 system-ui,sans-serif;max-width:760px;margin:auto;padding:16px}
h2{color:${colors.accent};font-size:13px;letter-spacing:.15em;text-transform:uppercase;margin:0 0 8px}
section{border:1px solid ${colors.border};background:${colors.panel};padding:14px;margin:12px 0}
input,select,button{font:inherit;color:inherit;background:${colors.panelRaised};border:1px solid ${colors.borderStrong};padding:8px;margin:2px;max-width:100%}
input[type=number]{width:4em}button{border-color:${colors.accent};cursor:pointer}a{color:${colors.accent}}li{white-space:pre-line}`;

const CLOCK_STEPS = { '10 minutes': 10, '1 hour': 60, '1 day': 1440 };

function renderOption(value: number, label: string, isSelected = false): string {
  return `<option value="${value}"${isSelected ? ' selected' : ''}>${escapeHtml(label)}</option>`;
}

function renderList(items: readonly string[], emptyText: string): string {
  return items.length > 0
    ? `<ul>${items.map((item) => `<li>${item}</li>`).join('')}</ul>`
    : emptyText;
}

function describeGame({ date, time, home, away }: DemoGame): string {
  return `${date} ${time ?? 'TBD'} · ${shortenTeamName(getSideName(home))} vs ${shortenTeamName(getSideName(away))}`;
}

function renderGameControls(
  { conferences, tournaments }: DemoSeason,
  requestedTeamId: number,
): string {
  const teamId = requestedTeamId || tournaments[0]?.teams[0]?.id;
  if (!teamId) return 'A replay cannot be edited.';
  const teamOptions = conferences
    .filter(({ division }) => division !== 'Flex')
    .flatMap(({ league, gender, age, teams }) =>
      teams.map(({ id, club }) =>
        renderOption(
          id,
          `${club.name} · ${LEAGUE_NAMES[league]} ${gender.toLowerCase()} U${age}`,
          id === teamId,
        ),
      ),
    );
  const games = [...conferences, ...tournaments.filter(({ isPosted }) => isPosted)]
    .flatMap((flight) => flight.games)
    .filter(
      ({ date, score, home, away }) =>
        date && !score && [home, away].some((side) => getTeam(side)?.id === teamId),
    );

  return `<form><label>Team <select name="teamId" onchange="this.form.submit()">${teamOptions.join('')}</select></label></form>
<form method="post">
<p><label>Game <select name="gameId">${sortBy(games, ['date'])
    .map((game) => renderOption(game.id, describeGame(game)))
    .join('')}</select></label></p>
<p><label>Home <input type="number" name="homeScore" value="2" min="0" max="99" required></label>
<label>Away <input type="number" name="awayScore" value="1" min="0" max="99" required></label> <button name="action" value="score">Post score</button></p>
<p><label>Minutes <input type="number" name="minutes" value="30" required></label> <button name="action" value="kickoff">Move kickoff</button></p>
<p><label>Field <input name="field" value="Field 7" required></label> <button name="action" value="field">Move field</button>
<button name="action" value="postpone">Postpone</button></p>
</form>A change is pushed after 10 minutes without another one, so advance the clock to see it.`;
}

export function renderConsolePage(
  { season, clock, pushes }: Backend,
  teamId: number,
  emailLinks: readonly { email: string; link: string }[],
): string {
  const clockButtons = Object.entries(CLOCK_STEPS).map(
    ([label, minutes]) => `<button name="minutes" value="${minutes}">Advance ${label}</button>`,
  );
  const scheduleButtons = season.tournaments
    .filter(({ isPosted }) => !isPosted)
    .map(
      ({ id, name }) =>
        `<button name="tournamentId" value="${id}">Post the ${escapeHtml(name)} schedule</button>`,
    );
  const sections = {
    Clock: `<form method="post"><input type="hidden" name="action" value="clock">${toZonedTime(clock.now(), 'system').toFormat('ccc, LLL d, yyyy, h:mm a ZZZZ')}<br>${clockButtons.join('')}</form>`,
    Games: renderGameControls(season, teamId),
    Tournaments: `<form method="post"><input type="hidden" name="action" value="schedule">${scheduleButtons.join('') || 'Every schedule is posted.'}</form>`,
    'Sign-in links': renderList(
      emailLinks.map(({ email, link }) => `<a href="${escapeHtml(link)}">${escapeHtml(email)}</a>`),
      'None waiting.',
    ),
    Pushes: renderList(
      pushes
        .slice(-20)
        .reverse()
        .map(({ title, body }) => `<b>${escapeHtml(title)}</b> ${escapeHtml(body)}`),
      'None yet. Sign in and turn on a team’s alerts in the app.',
    ),
  };
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Cutline dev console</title><style>${STYLE}</style><h1>Cutline dev console</h1>
${Object.entries(sections)
  .map(([heading, content]) => `<section><h2>${heading}</h2>${content}</section>`)
  .join('\n')}`;
}
