import { api } from './http.service';

export const authenticateByEmail = (credentials) => api.post('/auth/email', credentials);
export const revokeSession = () => api.post('/auth/sign-out');
export const fetchMe = () => api.get('/me');
export const updateMe = (changes) => api.patch('/me', changes);
export const deleteMe = () => api.delete('/me');
