import { readConfig } from '../config.js';

async function change(action, outcome) {
  const [{ openForCommand }, samples] = await Promise.all([
    import('../db/openForCommand.js'),
    import('../samples/index.js'),
  ]);
  const db = await openForCommand(readConfig());
  await samples[action](db).finally(db.close);
  console.log(outcome);
}

export default function samplesCommand(program) {
  const samples = program.command('samples').description('add or remove the invented sample content');
  samples
    .command('add')
    .description('add whatever samples are missing')
    .action(() => change('addSamples', 'The samples are added.'));
  samples
    .command('remove')
    .description('remove every sample; rounds played on a sample course are kept')
    .action(() => change('removeSamples', 'The samples are removed.'));
}
