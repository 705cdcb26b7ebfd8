import { readConfig } from '../config.js';

async function printCode(address) {
  const [{ openForCommand }, { issueResetCode }, { CODE_MINUTES }] = await Promise.all([
    import('../db/openForCommand.js'),
    import('../features/accounts/resetCodes.js'),
    import('@golf-community/rules/schemas/account'),
  ]);
  const email = address.trim().toLowerCase();
  const db = await openForCommand(readConfig(), { ifAbsent: 'refuse' });
  const code = await issueResetCode(db, email).finally(db.close);
  if (!code) throw new Error(`No account has the address ${email}.`);
  console.log(`${code}\nThe golfer enters it under "Forgot your password?" within ${CODE_MINUTES} minutes.`);
}

export default function resetPasswordCommand(program) {
  program
    .command('reset-password <email>')
    .description('print a one-time code with which a golfer chooses a new password')
    .action(printCode);
}
