import { readdirSync } from 'node:fs';
import { readConfig } from '../config.js';

const KINDS = new URL('../importers/kinds/', import.meta.url);

/** Each `importers/kinds/<kind>.js` is one kind of import; `importers/runImport.js` says what it exports. */
export default function importCommand(program) {
  program
    .command('import')
    .description('load files into the database, with the server stopped or running')
    .argument(
      '<kind>',
      readdirSync(KINDS)
        .map((file) => file.replace('.js', ''))
        .join(', '),
    )
    .argument('[files...]', 'none for open-data, which downloads the open course directories')
    .option('--dry-run', 'print what was understood and write nothing')
    .option('--course <id-or-name>', 'the course that the file is about')
    .option('--credit <text>', "the data's credit, shown on each course page")
    .option('--country <code>', 'courses: the country of rows that give none')
    .option('--currency <code>', 'tee-times: the currency of rows that give none')
    .option('--mapped-as <name>', "holes: which of the file's courses --course is")
    .option('--metres', 'scorecard: lengths are metres unless the file says otherwise')
    .option('--from <folder-or-url>', 'open-data: take the files from here instead')
    .action(async (kind, files, options) => {
      const { openForCommand } = await import('../db/openForCommand.js');
      const { runImport } = await import('../importers/runImport.js');
      const db = await openForCommand(readConfig());
      await runImport(db, kind, files, { ...options, print: console.log, progress: console.error }).finally(db.close);
    });
}
