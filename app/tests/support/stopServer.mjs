export default () => globalThis.testServer.close();
