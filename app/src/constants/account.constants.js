export const ACCOUNT_KEYS = {
  me: ['me'],
  signInMethods: ['sign-in-methods'],
};
