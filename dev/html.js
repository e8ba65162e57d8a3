import { readFileSync } from 'node:fs';
import { escape as escapeHtml } from 'es-toolkit/string';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

const STYLE_SHEET = new Markup(readFileSync(new URL('page.css', import.meta.url), 'utf8'));

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** A template tag that escapes each value, except the result of another `html` template. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

/** Sends a styled page with the heading `title` and the `html` template `content`. */
export function sendPage(reply, { title, content }) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        <main>${content}</main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.source);
}
