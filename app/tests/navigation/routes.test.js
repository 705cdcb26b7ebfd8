import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROUTES } from '../../src/constants/routes.constants';
import { STACK_ROUTES, TAB_ROUTES } from '../../src/navigation/routes';

const rows = [...TAB_ROUTES, ...STACK_ROUTES];

test('each route’s name has exactly one row', () => {
  expect([ROUTES.TABS, ...rows.map((row) => row.name)].sort()).toEqual(Object.values(ROUTES).sort());
});

test('each screen’s file has exactly one row', () => {
  const files = readdirSync(join(__dirname, '../../src/screens'), { recursive: true });
  const written = files.filter((file) => file.endsWith('.jsx')).map((file) => basename(file, '.jsx'));
  const registered = rows.map((row) => (row.upFront ? row.upFront().default.name : basename(row.screen)));
  expect(registered.sort()).toEqual(written.sort());
});
