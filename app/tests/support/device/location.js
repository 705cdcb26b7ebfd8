let mockPosition = null;

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => ({ granted: Boolean(mockPosition) }),
  getCurrentPositionAsync: async () => ({ coords: mockPosition }),
}));

/** Takes `{ latitude, longitude }`. Until it is called, location is denied. */
export function allowLocation(position) {
  mockPosition = position;
}

beforeEach(() => allowLocation(null));
