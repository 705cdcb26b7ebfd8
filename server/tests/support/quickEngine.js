// Imported for its effect, on this process and on those that it starts. Benchmarks must not import it.
import { setFlagsFromString } from 'node:v8';

// Optimising the embedded database's WebAssembly costs more than a short-lived process wins back, so V8 is told to
// optimise only the very hottest of it.
setFlagsFromString('--wasm-tiering-budget=1000000000');

const preload = `--import=${import.meta.url}`;
const options = process.env.NODE_OPTIONS ?? '';
if (!options.includes(preload)) process.env.NODE_OPTIONS = `${options} ${preload}`;
