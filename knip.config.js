// Finds unused files, exports and dependencies. An entry is loaded by a command, or by being in its folder.
export default {
  ignoreBinaries: ['pdftoppm', 'pdftotext', 'psql', 'osmium', 'weed', 'golf-community'],
  // pdf/fonts.js finds these by name.
  ignoreDependencies: [/^@fontsource-variable\//],
  workspaces: {
    '.': { entry: ['bench/*.bench.js', 'e2e/**/*.{journey,real,check}.js', 'scripts/*.js', 'scripts/demo/serve.js'] },
    rules: { entry: ['tests/**/*.{test,real}.js'], includeEntryExports: true },
    server: {
      entry: [
        'src/features/*/routes.js',
        'src/db/functions/**/*.js',
        'src/{commands,db/migrations,importers/kinds,samples/kinds}/*.js',
        'tests/**/*.{test,real,fault,check}.js',
      ],
    },
    app: {
      entry: [
        'src/screens/*/*Screen.jsx',
        'src/**/*.{web,ios,android}.{js,jsx}',
        'tests/support/{device/*,compiler.js,loadWholeApp.js}',
        'tests/**/*.check.jsx',
        'scripts/*.mjs',
        'serviceWorker.js',
      ],
      // expo-font needs it without declaring it.
      ignoreDependencies: ['expo-asset'],
    },
  },
};
