import pg from 'pg';

const { INT8, NUMERIC, DATE } = pg.types.builtins;
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(DATE, String);

const statementNames = new Map();

/** Named statements are planned once a connection, so SQL text must never have values spliced into it. */
function statementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `golf_${statementNames.size}`);
  return statementNames.get(text);
}

export const camelCase = (column) => column.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

/**
 * `all` answers rows and `one` the first row or undefined, both with camelCase keys; `run` answers the row count.
 * `script` runs statements that take no values and are not worth keeping a plan for.
 */
export function queriesOn(send, { namedStatements = true } = {}) {
  const query = (text, values) =>
    send({ name: namedStatements ? statementName(text) : undefined, text, values, rowMode: 'array' });

  async function all(text, values) {
    const { rows, fields } = await query(text, values);
    const keys = fields.map((field) => camelCase(field.name));
    return rows.map((row) => Object.fromEntries(keys.map((key, column) => [key, row[column]])));
  }

  return {
    all,
    one: async (text, values) => (await all(text, values))[0],
    run: async (text, values) => (await query(text, values)).rowCount,
    script: send,
  };
}
