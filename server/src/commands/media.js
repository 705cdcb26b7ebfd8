import { readConfig } from '../config.js';

async function addFiles(paths) {
  const [{ openForCommand }, { openFiles }, { addMedia }] = await Promise.all([
    import('../db/openForCommand.js'),
    import('../storage/files.js'),
    import('../features/media/addMedia.js'),
  ]);
  const config = readConfig();
  const stores = { db: await openForCommand(config), files: openFiles(config) };
  for (const path of paths) {
    try {
      console.log(`${await addMedia(stores, path)}\t${path}`);
    } catch (error) {
      console.error(`${path}: ${error.message}`);
      process.exitCode = 1;
    }
  }
  await stores.db.close();
}

export default function mediaCommand(program) {
  program
    .command('media')
    .description("look after the editor's photos and videos")
    .command('add <files...>')
    .description('store files that everyone may see, for news and hole guides, and print the URL of each')
    .action(addFiles);
}
