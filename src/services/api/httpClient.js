import axios from 'axios';

import { AppError } from '../errors';

const DEFAULT_TIMEOUT_MS = 30_000;

export class RequestError extends AppError {
  constructor(code, message, { response, isTransient, isServerError = false }) {
    super(code, message);
    this.status = response?.status ?? null;
    this.epoch = response?.headers['server-epoch'] ?? null;
    /** The same request may succeed later. */
    this.isTransient = isTransient;
    /** The Soleira server answered, rather than a proxy or a captive portal. */
    this.isServerError = isServerError;
  }
}

function createResponseError(request, response) {
  const { status, data } = response;
  const isServerError = status >= 400 && typeof data?.code === 'string';
  const isRefusal = status >= 400 && status < 500 && ![401, 408, 429].includes(status);
  return new RequestError(
    isServerError ? data.code : 'invalid_response',
    `${request.url} answered ${status}: ${isServerError ? data.message : 'unexpected body'}`,
    { response, isServerError, isTransient: !isRefusal && !(status === 401 && isServerError) },
  );
}

export function createHttpClient({ config, clock, httpAdapter }, token) {
  const instance = axios.create({
    baseURL: config.apiUrl,
    adapter: httpAdapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: () => true,
  });
  const activeControllers = new Set();
  let isClosed = false;

  // The abort signal bounds the whole request. axios's `timeout` is an idle timeout on iOS.
  async function receiveResponse(request, timeoutMs) {
    const controller = new AbortController();
    const timerId = clock.setTimeout(() => controller.abort(), timeoutMs);
    activeControllers.add(controller);
    if (isClosed) controller.abort();
    try {
      return await instance.request({ ...request, signal: controller.signal });
    } catch (error) {
      const code = controller.signal.aborted ? 'timeout' : 'network_error';
      throw new RequestError(code, `${request.url} failed: ${error.message}`, {
        isTransient: true,
      });
    } finally {
      clock.clearTimeout(timerId);
      activeControllers.delete(controller);
    }
  }

  return {
    /** Resolves with a 2xx response that `isExpected` accepts, or rejects with a RequestError. */
    async sendRequest({ isExpected, timeoutMs = DEFAULT_TIMEOUT_MS, ...request }) {
      const response = await receiveResponse(request, timeoutMs);
      if (response.status < 300 && isExpected(response)) return response;
      throw createResponseError(request, response);
    },
    close() {
      isClosed = true;
      activeControllers.forEach((controller) => controller.abort());
    },
  };
}
