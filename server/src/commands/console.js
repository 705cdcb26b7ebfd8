import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readConfig } from '../config.js';

async function psqlConnection({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL) {
    // Other users of the machine can read a command line, but not its environment.
    const url = new URL(DATABASE_URL);
    const env = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {};
    return { args: ['--dbname', Object.assign(url, { password: '' }).href], env };
  }
  const { consoleAddress } = await import('../db/embedded/consoleAddress.js');
  return { args: ['--host', consoleAddress(DATA_DIR).folder, '--port', '5432', '--username', 'postgres'] };
}

async function runPsql({ args, env }, psqlOptions) {
  // Ctrl-C is for psql.
  process.on('SIGINT', () => {});
  const psql = spawn('psql', [...args, ...psqlOptions], { stdio: 'inherit', env: { ...process.env, ...env } });
  const [status] = await once(psql, 'exit').catch((cause) => {
    throw new Error('The console needs psql, which comes with PostgreSQL’s client tools.', { cause });
  });
  return status ?? 1;
}

export default function consoleCommand(program) {
  program
    .command('console [psql-options...]')
    .description('open the database in psql; the server may be running')
    .allowUnknownOption()
    .action(async (psqlOptions) => {
      const config = readConfig();
      if (!config.DATABASE_URL && config.DATA_DIR === 'memory') throw new Error('A database in memory has no console.');
      const connection = await psqlConnection(config);
      const db = await (await import('../db/openForCommand.js')).openForCommand(config);
      process.exitCode = await runPsql(connection, psqlOptions).finally(db.close);
    });
}
