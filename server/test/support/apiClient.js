import { once } from 'node:events';
import supertest from 'supertest';
import { createApp } from '../../src/app.js';
import { createSession } from '../../src/services/sessions.js';
import { assertDocumentedResponse } from './assertDocumentedResponse.js';
import { createTestContext, seedTestData } from './createTestContext.js';
import { insertClient } from './operations.js';

/** Returns an HTTP client that checks each response against openapi.yaml. */
export function createApiClient(baseUrl, token) {
  function sendRequest(method, routePath) {
    const request = supertest(baseUrl)[method](routePath).expect(assertDocumentedResponse);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  }
  const get = (routePath, query) => sendRequest('get', routePath).query(query);
  const post = (routePath, body) => sendRequest('post', routePath).send(body);
  const pushBatch = async (ops) => (await post('/sync', { ops }).expect(200)).body.results;
  return {
    get,
    post,
    pushBatch,
    pushOperation: async (operation) => (await pushBatch([operation]))[0],
    pullPage: async (since) => (await get('/changes', { since }).expect(200)).body,
  };
}

/** Serves `context` on loopback until the test `t` ends. */
export async function serveContext(t, context) {
  const server = createApp(context).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    baseUrl,
    anonymous: createApiClient(baseUrl),
    signInAs: (user) => createApiClient(baseUrl, createSession(context, user).token),
  };
}

/** Serves seeded data. The result has a signed-in client under each key of `users`, such as `rep`. */
export async function startApi(t, contextOverrides) {
  const context = createTestContext(contextOverrides);
  const { users, catalog } = seedTestData(context);
  const server = await serveContext(t, context);
  const clients = Object.entries(users).map(([key, user]) => [key, server.signInAs(user)]);
  return { context, users, catalog, ...server, ...Object.fromEntries(clients) };
}

/** Like `startApi`, with a `client` that the rep owns. */
export async function startApiWithClient(t, contextOverrides) {
  const api = await startApi(t, contextOverrides);
  return { ...api, client: insertClient(api.context, api.users.rep) };
}

/** Returns an error response as text, such as `401 unauthorized`. */
export function describeRefusal(response) {
  return `${response.status} ${response.body.code}`;
}
