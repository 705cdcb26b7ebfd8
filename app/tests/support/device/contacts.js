const mockAddressBook = {};

beforeEach(() => Object.assign(mockAddressBook, { granted: false, numbers: null }));

jest.mock('expo-contacts', () => ({
  requestPermissionsAsync: async () => ({ granted: mockAddressBook.granted }),
  Contact: {
    presentPicker: jest.fn(async () => {
      const { numbers } = mockAddressBook;
      return numbers && { getPhones: async () => numbers.map((number) => ({ label: 'mobile', number })) };
    }),
  },
}));

jest.mock('expo-sms', () => ({
  isAvailableAsync: async () => true,
  sendSMSAsync: jest.fn(async () => ({ result: 'sent' })),
}));

/** The numbers of whoever the golfer picks next. Until it is called, contacts are denied. */
export const chooseContact = (...numbers) => Object.assign(mockAddressBook, { granted: true, numbers });
