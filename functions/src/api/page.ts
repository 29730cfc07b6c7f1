import { colors } from '@cutline/design-tokens';
import { escape as escapeHtml } from 'es-toolkit';
import type { Response } from 'express';
import type { LinkSettings } from '../services';

/** Every field is plain text. `sendPage` escapes all of them. */
export interface Page {
  title: string;
  description: string;
  cards?: { heading: string; lines: string[] }[];
  /** The path that the Open button passes to the app. Without one, the page only offers the stores. */
  appPath?: string;
}

const STYLE = `
body{margin:0;background:${colors.background};color:${colors.text};font:16px/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
main{max-width:440px;margin:auto;padding:24px 16px}
header{color:${colors.wordmark};font-weight:700;letter-spacing:.5em;text-align:center;padding-bottom:14px;border-bottom:2px solid;border-image:linear-gradient(90deg,transparent,${colors.accent},transparent) 1}
h1{font-size:24px;line-height:1.2;margin:28px 0 8px}
h2{font-size:18px;font-style:italic;margin:0 0 4px}
p,footer{color:${colors.textMuted};margin:0}
section{border:1px solid ${colors.border};border-left:3px solid ${colors.accent};background:${colors.panel};padding:12px;margin-top:12px}
nav{display:grid;gap:10px;margin:24px 0}
a{border:1px solid ${colors.accent};color:${colors.accent};font-weight:700;padding:12px;text-align:center;text-decoration:none}
a.primary{background:${colors.accent};color:${colors.textOnAccent}}
footer{font-size:13px}`;

export function sendPage(
  response: Response,
  links: LinkSettings,
  { title, description, cards = [], appPath }: Page,
): void {
  const renderLink = (url: string, label: string, className = '') =>
    `<a class="${className}" href="${escapeHtml(url)}">${label}</a>`;
  const renderParagraph = (text: string) => `<p>${escapeHtml(text)}</p>`;
  const sections = cards.map(
    ({ heading, lines }) =>
      `<section><h2>${escapeHtml(heading)}</h2>${lines.map(renderParagraph).join('')}</section>`,
  );

  response.set({
    'Content-Security-Policy':
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    'Referrer-Policy': 'no-referrer',
  });
  response.type('html').send(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)} · Cutline</title>
<meta property="og:site_name" content="Cutline">
<meta property="og:type" content="website">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(description)}">
<style>${STYLE}</style>
</head>
<body><main>
<header>CUTLINE</header>
<h1>${escapeHtml(title)}</h1>
${renderParagraph(description)}
${sections.join('\n')}
<nav>
${appPath ? renderLink(links.appUrl + appPath, 'Open in Cutline', 'primary') : ''}
${renderLink(links.appStoreUrl, 'Get the app for iPhone')}
${renderLink(`https://play.google.com/store/apps/details?id=${links.appId}`, 'Get the app for Android')}
</nav>
<footer>Cutline is not affiliated with the leagues it covers.</footer>
</main></body>
</html>`);
}
