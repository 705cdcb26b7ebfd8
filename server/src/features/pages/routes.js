import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { marked } from 'marked';
import { publicPage } from '../../plugins/webApp.js';

const TITLES = {
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  support: 'Support',
  'delete-account': 'Delete your account',
};

const ownFile = (path) => new URL(path, import.meta.url);
const fill = (text, values) => text.replace(/\{\{(\w+)\}\}/g, (gap, name) => values[name] ?? gap);
const asPlainMarkdown = (text) => text.replace(/[\\`*_[\]<>&~]/g, '\\$&');

/** The pages that the stores ask for, as plain HTML. A Markdown file in `PAGES_DIR` replaces the default of its name. */
export default async function pageRoutes(app) {
  const { PAGES_DIR, OPERATOR_NAME, SUPPORT_EMAIL } = app.config;
  const operator = asPlainMarkdown(OPERATOR_NAME);
  const contact = SUPPORT_EMAIL ? `<${SUPPORT_EMAIL}>` : operator;
  const replaced = PAGES_DIR ? await readdir(PAGES_DIR) : [];
  const frame = await readFile(ownFile('frame.html'), 'utf8');
  const links = Object.entries(TITLES)
    .map(([name, title]) => `<a href="/${name}">${title}</a>`)
    .join('');

  for (const [name, title] of Object.entries(TITLES)) {
    const file = `${name}.md`;
    const bytes = await readFile(replaced.includes(file) ? join(PAGES_DIR, file) : ownFile(`defaults/${file}`));
    const body = marked.parse(fill(new TextDecoder().decode(bytes), { operator, contact }));
    const page = fill(frame, { title, body, links });
    app.get(`/${name}`, publicPage, (_request, reply) => reply.type('text/html; charset=utf-8').send(page));
  }
}
