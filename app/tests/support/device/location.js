let mockPosition = null;
let mockWasAsked = false;
const mockWatchers = new Map();

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4, Highest: 5 },
  getForegroundPermissionsAsync: async () => ({ granted: mockWasAsked && Boolean(mockPosition) }),
  async requestForegroundPermissionsAsync() {
    mockWasAsked = true;
    return { granted: Boolean(mockPosition) };
  },
  getCurrentPositionAsync: async () => ({ coords: mockPosition }),
  async watchPositionAsync(options, onFix) {
    mockWatchers.set(onFix, options);
    onFix({ coords: mockPosition });
    return { remove: () => mockWatchers.delete(onFix) };
  },
}));

export const isLocationWatched = () => mockWatchers.size > 0;

export const watchIntervals = () => [...mockWatchers.values()].map(({ timeInterval }) => timeInterval);

/** Takes `{ latitude, longitude, accuracy? }`, and moves the phone there. Until it is called, location is denied. */
export function allowLocation(position) {
  mockPosition = position;
  if (position) mockWatchers.forEach((options, onFix) => onFix({ coords: position }));
}

beforeEach(() => {
  mockWasAsked = false;
  allowLocation(null);
});
