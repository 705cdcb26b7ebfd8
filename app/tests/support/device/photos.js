const mockLibrary = { granted: true, assets: null };

beforeEach(() => Object.assign(mockLibrary, { granted: true, assets: null }));

jest.mock('expo-image-picker', () => ({
  VideoExportPreset: {},
  requestMediaLibraryPermissionsAsync: async () => ({ granted: mockLibrary.granted }),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: !mockLibrary.assets, assets: mockLibrary.assets })),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize() {},
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: uri.concat('.', format) }) }),
    }),
  },
}));

jest.mock('expo-video', () => {
  const player = { play() {}, addListener: () => ({ remove() {} }) };
  function createVideoPlayer() {
    let source;
    const listeners = {};
    return {
      addListener: (event, listener) => (listeners[event] = listener),
      // As on iOS, the source arrives after this has resolved.
      replaceAsync: async (uri) => void setTimeout(() => listeners.sourceLoad?.({ videoSource: (source = uri) })),
      generateThumbnailsAsync: async (times) =>
        !source || source.includes('broken') ? [] : times.map((at) => `${source}@${at}`),
      release() {},
    };
  }
  return { useVideoPlayer: jest.fn(() => player), createVideoPlayer, VideoView: 'VideoView' };
});

export const denyPhotos = () => Object.assign(mockLibrary, { granted: false });

/** What the golfer chooses the next time that the picker opens. */
export const chooseFromLibrary = (...assets) => Object.assign(mockLibrary, { assets });
