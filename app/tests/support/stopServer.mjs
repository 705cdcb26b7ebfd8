export default () => Promise.all([globalThis.testServer.close(), globalThis.testProvider.stop()]);
