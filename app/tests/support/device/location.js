let mockPosition = null;
const mockWatchers = new Set();

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, Highest: 5 },
  requestForegroundPermissionsAsync: async () => ({ granted: Boolean(mockPosition) }),
  getCurrentPositionAsync: async () => ({ coords: mockPosition }),
  async watchPositionAsync(options, onFix) {
    mockWatchers.add(onFix);
    onFix({ coords: mockPosition });
    return { remove: () => mockWatchers.delete(onFix) };
  },
}));

export const isLocationWatched = () => mockWatchers.size > 0;

/** Takes `{ latitude, longitude, accuracy? }`, and moves the phone there. Until it is called, location is denied. */
export function allowLocation(position) {
  mockPosition = position;
  if (position) mockWatchers.forEach((onFix) => onFix({ coords: position }));
}

beforeEach(() => allowLocation(null));
