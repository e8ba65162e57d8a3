import { formatInviteCode } from '@bilberry/domain';
import { escape } from 'es-toolkit/string';

const STYLE_SHEET = `
  body { display: grid; place-items: center; min-height: 100vh; margin: 0; color: #2C365F;
    background: linear-gradient(135deg, #3F3AAE, #4B50D6, #1273A6); font: 16px/1.45 system-ui, sans-serif; }
  main { box-sizing: border-box; width: min(90%, 400px); padding: 24px; border-radius: 16px;
    background: #FFFFFF; text-align: center; overflow-wrap: anywhere; }
  h1 { margin: 8px 0; color: #27306B; font-size: 24px; line-height: 1.25; }
  a { display: block; margin: 24px 0; padding: 13px; border-radius: 12px; color: #FFFFFF;
    background: #4B50D6; font-weight: 600; text-decoration: none; }
  .brand { color: #4B50D6; font-weight: 700; }
  .code { padding: 12px; border-radius: 12px; color: #27306B; background: #EDEFFF; font-size: 24px;
    font-weight: 700; letter-spacing: 3px; user-select: all; }`;

/** `title` is text, and `contentHtml` is already escaped. */
function renderPage(title, contentHtml) {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escape(title)} · Bilberry</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <main>
      <div class="brand">Bilberry</div>
      <h1>${escape(title)}</h1>
      ${contentHtml}
    </main>
  </body>
</html>`;
}

export function renderInvitePage({ code, listName }) {
  return renderPage(
    `Join “${listName}”`,
    `<p>You have been invited to a shopping list. Add items and tick them off together.</p>
      <a href="bilberry://invites/${escape(code)}">Open in Bilberry</a>
      <p>Or install Bilberry, open Lists, tap “Join a list” and enter this code:</p>
      <div class="code">${escape(formatInviteCode(code))}</div>`,
  );
}

export function renderInviteErrorPage(message) {
  return renderPage("We can't open this invite", `<p>${escape(message)}</p>`);
}
