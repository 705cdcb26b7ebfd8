import { readConfig } from '../config.js';

/** The tables are left as they are: a backup made before an upgrade must not migrate them. */
async function withStores(work) {
  const [{ openDatabase }, { openFiles }] = await Promise.all([
    import('../db/database.js'),
    import('../storage/files.js'),
  ]);
  const config = readConfig();
  const db = await openDatabase(config, { prepare() {} });
  return work({ db, files: openFiles(config) }).finally(db.close);
}

export default function backupCommands(program) {
  program
    .command('backup <file>')
    .description('write the database and media to one file; the server may be running')
    .action(async (file) => {
      const { backUp } = await import('../backup/backUp.js');
      const { rows, files } = await withStores((stores) => backUp(stores, file));
      console.log(`Backed up ${rows} rows and ${files} media files to ${file}.`);
    });

  program
    .command('restore <file>')
    .description('load a backup into a new DATA_DIR or an empty PostgreSQL database')
    .action(async (file) => {
      const { restore } = await import('../backup/restore.js');
      const { rows, files, leftOut } = await withStores((stores) => restore(stores, file));
      console.log(`Restored ${rows} rows and ${files} media files.`);
      if (leftOut.length > 0) console.log(`Left out, since they are not Golf Community's own: ${leftOut.join(', ')}.`);
    });
}
