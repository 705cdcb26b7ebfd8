import { api } from '../Common/http.service';

export const ACCOUNT_KEYS = {
  me: ['me'],
  signInMethods: ['sign-in-methods'],
};

// The sign-in page shows the terms beside every button that can make an account.
export const authenticateByEmail = (credentials) => api.post('/auth/email', { ...credentials, acceptsTerms: true });
export const authenticateByIdToken = (proof) => api.post('/auth/social', { ...proof, acceptsTerms: true });
export const authenticateByResetCode = (reset) => api.post('/auth/reset', reset);
export const requestResetCode = (email) => api.post('/auth/reset-code', { email });
export const fetchSignInMethods = () => api.get('/auth/methods');
export const revokeSession = () => api.post('/auth/sign-out');
export const fetchMe = () => api.get('/me');
export const updateMe = (changes) => api.patch('/me', changes);
export const deleteMe = (proof) => api.delete('/me', proof);
export const replaceAddress = (change) => api.put('/me/email', change);
export const requestConfirmationCode = () => api.post('/me/email/code');
export const confirmAddress = (confirmation) => api.post('/me/email/confirm', confirmation);
export const replacePassword = (passwords) => api.put('/me/password', passwords);
export const replaceAvatar = (url) => api.put('/me/avatar', { url });
