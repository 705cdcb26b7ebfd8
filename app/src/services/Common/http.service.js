import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { API_URL } from '../../config';

const PATIENCE_MS = 10_000;
const GATEWAY_DOWN = [502, 503, 504];

/** How every request fails. `kind` is offline, timeout or refused, and `message` is fit to show. */
class RequestError extends Error {
  constructor(kind, message, response) {
    super(message);
    this.kind = kind;
    this.status = response?.status;
    this.body = response?.data;
    this.code = response?.data?.code;
    /** True when sending the same request again would get the same answer. */
    this.isFinal = kind === 'refused' && this.status < 500 && this.status !== 429;
  }
}

/** Android reports its own timeout as a network error, so there only the clock tells them apart. */
const ranOutOfTime = ({ code, config }) =>
  code === 'ECONNABORTED' ||
  code === 'ETIMEDOUT' ||
  (code === 'ERR_NETWORK' && Date.now() - config.sentAt >= config.timeout);

function explain(failure) {
  const { response } = failure;
  if (response && !GATEWAY_DOWN.includes(response.status)) {
    return new RequestError('refused', response.data?.message ?? 'Something went wrong. Please try again.', response);
  }
  if (ranOutOfTime(failure)) {
    return new RequestError('timeout', 'The server is taking too long to answer.');
  }
  return new RequestError('offline', 'You’re offline. Check your connection and try again.');
}

let session = null;

/** Takes `{ token, onRefused }`, or null for a guest. */
export function authorise(next) {
  session = next;
}

/** The axios instance, for calls that need a response's status or headers. */
export const http = axios.create({
  baseURL: API_URL,
  timeout: PATIENCE_MS,
  // The API uses no cookies, and a browser would hold each request back while it looked for one.
  withXSRFToken: false,
});

http.interceptors.request.use(
  (request) => {
    request.sentAt = Date.now();
    if (session) request.headers.Authorization = `Bearer ${session.token}`;
    return request;
  },
  null,
  // A request belongs to whoever was signed in when it was made, even if they sign out in the same tick.
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  (failure) => {
    if (axios.isCancel(failure)) throw failure;
    const error = explain(failure);
    if (error.kind !== 'timeout') onlineManager.setOnline(error.kind === 'refused');
    // A late answer to an earlier session must not end this one.
    if (error.status === 401 && session && failure.config.headers.Authorization === `Bearer ${session.token}`) {
      session.onRefused(error);
    }
    throw error;
  },
);

const send = async (request) => (await http.request(request)).data;

/** Each call resolves to the response's body. `options` are axios's, such as `timeout` for an upload. */
export const api = {
  get: (url, params, options) => send({ method: 'get', url, params, ...options }),
  post: (url, data = {}, options) => send({ method: 'post', url, data, ...options }),
  put: (url, data = {}, options) => send({ method: 'put', url, data, ...options }),
  patch: (url, data, options) => send({ method: 'patch', url, data, ...options }),
  delete: (url, data, options) => send({ method: 'delete', url, data, ...options }),
};
