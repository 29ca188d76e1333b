import { ENTITIES } from '@soleira/domain';

import { createHttpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const SYNC_TIMEOUT_MS = 60_000;
const PAGE_LISTS = [
  ...Object.values(ENTITIES).map(({ collection }) => collection),
  'removedClientIds',
];

function isResultOf(operation, result) {
  if (result?.opId !== operation.id) return false;
  if (result.status === 'ok') return Number.isInteger(result.version);
  if (result.status === 'conflict') return result.serverRecord?.id === operation.entityId;
  return result.status === 'error' && typeof result.code === 'string';
}

function isChangePage({ data }) {
  return typeof data?.cursor === 'string' && PAGE_LISTS.every((name) => Array.isArray(data[name]));
}

/**
 * The routes that need a token.
 *
 * @param {() => void} session.onAuthenticated Called when the server has accepted `token`.
 * @param {() => void} session.onUnauthorized Called when the server has rejected `token`.
 */
export function createDataApi(services, { token, onAuthenticated, onUnauthorized }) {
  const httpClient = createHttpClient(services, token);

  async function sendRequest(request) {
    try {
      const response = await httpClient.sendRequest(request);
      if (response.data) onAuthenticated();
      return response;
    } catch (error) {
      if (error.code === 'unauthorized') onUnauthorized();
      throw error;
    }
  }

  async function sendSyncRequest(epoch, request) {
    const headers = epoch ? { 'Server-Epoch': epoch } : {};
    const response = await sendRequest({ ...request, headers, timeoutMs: SYNC_TIMEOUT_MS });
    return {
      ...response.data,
      epoch: response.headers['server-epoch'] ?? epoch,
      serverTimeMs: Date.parse(response.headers.date) || null,
    };
  }

  return {
    /** @returns {Promise<{ results: Schemas['OperationResult'][], epoch: string }>} */
    pushOperations({ ops, epoch }) {
      const isExpected = ({ data }) =>
        ops.every((operation, index) => isResultOf(operation, data?.results?.[index]));
      return sendSyncRequest(epoch, { method: 'post', url: '/sync', data: { ops }, isExpected });
    },

    /** @returns {Promise<Schemas['ChangePage'] & { epoch: string, serverTimeMs: number | null }>} */
    getChanges({ cursor, epoch }) {
      const params = { since: cursor };
      return sendSyncRequest(epoch, { url: '/changes', params, isExpected: isChangePage });
    },

    /** @returns {Promise<Schemas['Catalog'] | null>} Null when `since` is the current version. */
    async getCatalog(since) {
      const { status, data } = await sendRequest({
        url: '/catalog',
        params: { since },
        timeoutMs: SYNC_TIMEOUT_MS,
        isExpected: (response) =>
          response.status === 204 || Array.isArray(response.data?.priceBands),
      });
      return status === 204 ? null : data;
    },

    /** @returns {Promise<Schemas['User']>} */
    async getProfile() {
      const isExpected = ({ data }) => typeof data?.user?.id === 'string';
      return (await sendRequest({ url: '/me', isExpected })).data.user;
    },

    /** @returns {Promise<Schemas['User'][]>} */
    async getTeamMembers() {
      const isExpected = ({ data }) => Array.isArray(data?.members);
      return (await sendRequest({ url: '/team', isExpected })).data.members;
    },

    /** @returns {Promise<Schemas['SaleDocument']>} */
    async getSaleDocument(saleId) {
      const isExpected = ({ data }) => typeof data?.signature === 'string';
      return (await sendRequest({ url: `/sales/${saleId}/document`, isExpected })).data;
    },

    /** @returns {Promise<Schemas['Sale']>} */
    async decideSale({ saleId, decision, reason }) {
      const response = await sendRequest({
        method: 'post',
        url: `/sales/${saleId}/decision`,
        data: { decision, reason },
        isExpected: ({ data }) => data?.id === saleId,
      });
      return response.data;
    },

    close: httpClient.close,
  };
}
