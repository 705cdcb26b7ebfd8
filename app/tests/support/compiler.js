// Jest's transformer. Compiling is most of a first run, so this does it once for both platforms, and with Babel only
// where Babel is needed.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const babelJest = require('babel-jest');

// Published as plain JavaScript, where only imports and JSX are left to compile.
const BUILT_LIBRARY = /node_modules[\\/](@react-navigation[\\/]|react-native-)[\w-]+[\\/](lib|dist)[\\/].*\.js$/;
const TOOLS = ['@babel/core', 'babel-preset-expo', 'react-native-paper', 'react-native-worklets', 'sucrase'];

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const VERSION = hashOf(
  readFileSync(__filename),
  readFileSync(require.resolve('../../babel.config.js')),
  ...TOOLS.map((name) => require(`${name}/package.json`).version),
);

/** Inside Jest's own cache, so that `jest --clearCache` clears it too. */
const compiledFolder = ({ cacheDirectory, rootDir }) => join(cacheDirectory, `compiled-${hashOf(VERSION, rootDir)}`);

function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });

  // Outside a release build, this variable is all that Expo's preset takes from the platform.
  const getCacheKey = (source, path, { instrument }) =>
    hashOf(VERSION, path, source, instrument, source.includes('EXPO_OS') && platform);

  function compile(source, path, options) {
    if (!BUILT_LIBRARY.test(path)) return babel.process(source, path, options);
    const transforms = ['imports', 'jsx'];
    return require('sucrase').transform(source, { transforms, jsxRuntime: 'automatic', production: true });
  }

  function compileOnce(source, path, options) {
    const folder = compiledFolder(options.config);
    const file = join(folder, getCacheKey(source, path, options));
    if (options.config.cache && existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));

    const { code, map } = compile(source, path, options);
    // Another worker must never read half a file.
    const draft = `${file}.${process.pid}`;
    mkdirSync(folder, { recursive: true });
    writeFileSync(draft, JSON.stringify({ code, map }));
    renameSync(draft, file);
    return { code, map };
  }

  return { canInstrument: true, getCacheKey, process: compileOnce };
}

module.exports = { compiledFolder, createTransformer };
