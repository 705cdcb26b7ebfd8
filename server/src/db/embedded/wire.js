// The little of PostgreSQL's wire protocol that sharing one session needs: a message is a type, a length and a body.

const HEADER_BYTES = 5;

function message(type, text) {
  const bytes = Buffer.from(`${type}\0\0\0\0${text}\0`);
  bytes.writeInt32BE(bytes.length - 1, 1);
  return bytes;
}

export const query = (sql) => message('Q', sql);
export const copyFail = (reason) => message('f', reason);
export const fatalError = (code, reason) => message('E', `SFATAL\0C${code}\0M${reason}\0`);

export const typeOf = (bytes) => String.fromCharCode(bytes[0]);
export const isOutsideTransaction = (last) => typeOf(last) === 'Z' && last.toString('latin1', HEADER_BYTES) === 'I';

// A connection's opening messages have no type.
const sizeOf = (bytes) => (bytes[0] === 0 ? bytes.readUInt32BE(0) : bytes.readUInt32BE(1) + 1);

/** Cuts the whole messages off the front of `bytes`. `missing` is how many more bytes the next one needs at least. */
export function splitMessages(bytes) {
  const messages = [];
  let rest = bytes;
  while (rest.length >= HEADER_BYTES) {
    const size = sizeOf(rest);
    if (size < HEADER_BYTES) throw new Error('That is not the PostgreSQL protocol.');
    if (rest.length < size) break;
    messages.push(rest.subarray(0, size));
    rest = rest.subarray(size);
  }
  return { messages, rest, missing: (rest.length < HEADER_BYTES ? HEADER_BYTES : sizeOf(rest)) - rest.length };
}
