jest.mock('expo-file-system', () => {
  const contents = new Map();
  class StoredFile {
    constructor(...path) {
      this.uri = path.join('/');
    }
    create = () => contents.set(this.uri, '');
    write = (content) => contents.set(this.uri, content);
    bytes = async () => new Uint8Array(require('node:buffer').Buffer.from(contents.get(this.uri)));
  }
  return { File: StoredFile, Paths: { cache: 'file:///cache' } };
});
