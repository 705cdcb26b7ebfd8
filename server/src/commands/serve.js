import { readConfig } from '../config.js';

export default function serveCommand(program) {
  program
    .command('serve')
    .description('start the API and the web app')
    .action(async () => (await import('../serve.js')).serve(readConfig()));
}
