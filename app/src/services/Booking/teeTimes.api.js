import { api } from '../Common/http.service';

export const searchTeeTimes = (search, cursor) => api.get('/tee-times', { ...search, cursor });
export const fetchOpenDays = (courseId) => api.get(`/courses/${courseId}/open-days`);
export const fetchDaySlots = (courseId, date) => api.get(`/courses/${courseId}/slots`, { date });
export const fetchSlot = (slotId) => api.get(`/slots/${slotId}`);

export const bookSlot = (request) => api.post('/bookings', request);
export const fetchMyBookings = (when, cursor) => api.get('/bookings', { when, cursor });
export const fetchMyBooking = (bookingId) => api.get(`/bookings/${bookingId}`);
export const cancelMyBooking = (bookingId) => api.post(`/bookings/${bookingId}/cancel`);
