// `require.context` is Metro's, and Jest has none.
jest.mock('../../../src/navigation/laterScreens', () => (screen) => require(`../../../src/screens/${screen}`).default);
