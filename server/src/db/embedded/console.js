import { copyFail, fatalError, isOutsideTransaction, splitMessages, typeOf } from './wire.js';

const LIMITS = { idleSeconds: 15, statementSeconds: 60 };
const PROTOCOL_3 = 3;
const NO_ENCRYPTION = 'N';
const CANCEL_REQUEST = 80877102;

// The engine would wait for ever for COPY's rows. It ignores this message at any other time.
const REFUSE_COPY = copyFail('the embedded database takes no rows this way. Use INSERT, or the import command');
const withCopyRefused = (message) => ('QE'.includes(typeOf(message)) ? [message, REFUSE_COPY] : [message]);
const isCopyInvitation = (message) => typeOf(message) === 'G';
const awaitsAnswer = (message) => 'QSH'.includes(typeOf(message));

/**
 * Serves psql, or another command, on `socket`. The visitor borrows the engine's one session for a transaction at a
 * time, and it is wiped afterwards, so nothing that they roll back, set or deallocate reaches the API.
 */
export async function serveConsole(socket, borrowSession, { idleSeconds, statementSeconds } = LIMITS) {
  let borrowed = null;
  let timer;

  const hangUp = (code, reason) => socket.end(fatalError(code, reason), () => socket.destroy());

  function giveBack() {
    clearTimeout(timer);
    borrowed?.giveBack();
    borrowed = null;
  }

  function giveUpOnIdle() {
    hangUp('25P03', `The transaction was idle for ${idleSeconds} s while golfers waited, so it was rolled back.`);
    giveBack();
  }

  function giveUpOnStatement() {
    hangUp('57014', `The statement ran for ${statementSeconds} s while golfers waited, so it was stopped.`);
    borrowed.session.kill();
  }

  async function greet(opening) {
    if (opening.readUInt32BE(4) === CANCEL_REQUEST) return socket.end();
    if (opening.readUInt16BE(4) !== PROTOCOL_3) return socket.write(NO_ENCRYPTION);
    borrowed = await borrowSession();
    socket.write(borrowed.session.greeting);
    giveBack();
  }

  async function relay(messages) {
    clearTimeout(timer);
    borrowed ??= await borrowSession();
    timer = setTimeout(giveUpOnStatement, statementSeconds * 1000);
    const answer = await borrowed.session.exchange(Buffer.concat(messages.flatMap(withCopyRefused)));
    clearTimeout(timer);

    const answers = splitMessages(answer).messages.filter((message) => !isCopyInvitation(message));
    socket.write(Buffer.concat(answers));
    if (answers.length > 0 && isOutsideTransaction(answers.at(-1))) giveBack();
    else timer = setTimeout(giveUpOnIdle, idleSeconds * 1000);
  }

  try {
    const unsent = [];
    for await (const message of messagesFrom(socket)) {
      if (typeOf(message) === 'X' || socket.writableEnded) break;
      if (typeOf(message) === '\0') await greet(message);
      else unsent.push(message);
      if (awaitsAnswer(message)) await relay(unsent.splice(0));
    }
    socket.end();
  } catch (error) {
    hangUp('08006', error.message);
  } finally {
    giveBack();
  }
}

async function* messagesFrom(socket) {
  let [chunks, awaited] = [[], 0];
  for await (const chunk of socket.iterator({ destroyOnReturn: false })) {
    chunks.push(chunk);
    awaited -= chunk.length;
    if (awaited > 0) continue;
    const { messages, rest, missing } = splitMessages(Buffer.concat(chunks));
    [chunks, awaited] = [[rest], missing];
    yield* messages;
  }
}
