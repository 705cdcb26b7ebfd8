import { readFileSync } from 'node:fs';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

// V8 shares compiled WebAssembly between threads for as long as one of them holds it, so no engine after the first
// compiles PostgreSQL again.
const engineCode = readFileSync(new URL('pglite.wasm', import.meta.resolve('@electric-sql/pglite')));
globalThis.compiledEngine = await WebAssembly.compile(engineCode);

/** Runs test files in turn in this process. Each is a suite with its own hooks, and so its own app and database. */
export async function runTogether(files) {
  for (const file of files) await describe(file, () => import(pathToFileURL(file)));
}
