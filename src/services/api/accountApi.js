import { createHttpClient } from './httpClient';

const ACCOUNT_TIMEOUT_MS = 10_000;

function postAccountRequest(services, { token, ...request }) {
  const { sendRequest } = createHttpClient(services, token);
  return sendRequest({ ...request, method: 'post', timeoutMs: ACCOUNT_TIMEOUT_MS });
}

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export async function requestSession(services, { email, password }) {
  const response = await postAccountRequest(services, {
    url: '/auth/login',
    data: { email, password },
    isExpected: ({ data }) => typeof data?.token === 'string' && typeof data.user?.id === 'string',
  });
  return response.data;
}

export async function requestPasswordReset(services, { email, language }) {
  await postAccountRequest(services, {
    url: '/auth/reset',
    data: { email },
    headers: { 'Accept-Language': language },
    isExpected: ({ status }) => status === 202,
  });
}

export async function revokeSession(services, token) {
  const isExpected = ({ status }) => status === 204;
  await postAccountRequest(services, { url: '/auth/logout', token, isExpected });
}
