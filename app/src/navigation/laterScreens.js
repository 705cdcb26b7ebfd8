// One download for them all: with an `import()` each, Expo would send up front whatever any two of them share.
const files = require.context('../screens', true, /Screen\.jsx$/);

/** A screen's file is run only when it is first asked for. */
export default (screen) => files(`./${screen}.jsx`).default;
