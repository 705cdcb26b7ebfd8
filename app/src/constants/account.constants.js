export const ACCOUNT_KEYS = {
  me: ['me'],
};
