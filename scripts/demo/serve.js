import { readConfig } from '../../server/src/config.js';
import { listen, openServer } from '../../server/src/serve.js';
import { addSampleClub } from './sampleClub.js';
import { addTroublesomeSlots, FULL_AT, SLOW_AT } from './troublesomeSlots.js';

// No other setting is read, so the sample accounts can never enter a real database or bucket.
const config = readConfig({ PORT: process.env.PORT, HOST: process.env.HOST, DATA_DIR: 'memory', RATE_LIMITS: 'off' });

const app = await openServer(config);
addTroublesomeSlots(app);
const address = await listen(app);
const { email, password } = await addSampleClub(address);

console.log(`Golf Community is at ${address}
This is the demo: every golfer is a sample, and nothing is kept once it stops.
Sign in as ${email} with the password "${password}".
At Gannet Point Links, every ${FULL_AT} answers "Slot just filled", and every ${SLOW_AT} answers late.`);
