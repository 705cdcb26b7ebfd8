import { readdirSync } from 'node:fs';
import { Command } from 'commander';

const COMMANDS = new URL('commands/', import.meta.url);

const program = new Command('golf-community').description('Runs and looks after a Golf Community server.');
for (const file of readdirSync(COMMANDS)) (await import(new URL(file, COMMANDS))).default(program);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error.message);
}
