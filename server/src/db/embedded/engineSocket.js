import { Duplex } from 'node:stream';
import { query, typeOf } from './wire.js';

const FORGET_LAST_USER = Buffer.concat([query('rollback'), query('discard all')]);

/** What `pg` takes for a network socket. It corks each query's messages, so a query is one trip to the engine. */
export class EngineSocket extends Duplex {
  #engine;
  session = null;

  constructor(engine) {
    super();
    this.#engine = engine;
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}
  ref() {}
  _read() {}

  _writev(writes, done) {
    const messages = Buffer.concat(writes.map(({ chunk }) => chunk));
    if (typeOf(messages) === 'X') return done();
    (this.session ? this.session.exchange(messages) : this.#greet()).then((answer) => {
      done();
      this.push(answer);
    }, done);
  }

  _final(done) {
    done();
    this.destroy();
  }

  async #greet() {
    this.session = await this.#engine.session();
    await this.session.exchange(FORGET_LAST_USER);
    return this.session.greeting;
  }
}
