import { resolve } from 'node:path';
import { readConfig } from '../config.js';

const placeOfFiles = ({ S3_URL, DATA_DIR }) => (S3_URL ? 'the bucket' : resolve(DATA_DIR, 'media'));

/** The tables are left as they are: a backup made before an upgrade must not migrate them. */
async function withStores({ ifAbsent }, work) {
  const [{ openForCommand }, { openFiles }] = await Promise.all([
    import('../db/openForCommand.js'),
    import('../storage/files.js'),
  ]);
  const config = readConfig();
  const db = await openForCommand(config, { ifAbsent, prepare() {} });
  return work({ db, files: openFiles(config) }).finally(db.close);
}

export default function backupCommands(program) {
  program
    .command('backup <file>')
    .description('write the database and media to one file; the server may be running')
    .action(async (file) => {
      const { backUp } = await import('../backup/backUp.js');
      const { rows, files, missing } = await withStores({ ifAbsent: 'refuse' }, (stores) => backUp(stores, file));
      console.log(`Backed up ${rows} rows and ${files} media files to ${file}.`);
      if (missing.length > 0) {
        throw new Error(
          `It lacks ${missing.length} of the photos and videos that the database lists, such as ${missing[0]}, since they are not in ${placeOfFiles(readConfig())}. Check DATA_DIR or S3_URL.`,
        );
      }
    });

  program
    .command('restore <file>')
    .description('load a backup into a new DATA_DIR or an empty PostgreSQL database')
    .action(async (file) => {
      const { restore } = await import('../backup/restore.js');
      const { rows, files, leftOut } = await withStores({ ifAbsent: 'create' }, (stores) => restore(stores, file));
      console.log(`Restored ${rows} rows, and ${files} media files to ${placeOfFiles(readConfig())}.`);
      if (leftOut.length > 0) console.log(`Left out, since they are not Golf Community's own: ${leftOut.join(', ')}.`);
    });
}
