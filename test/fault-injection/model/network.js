import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

const agent = new http.Agent({ keepAlive: true });

function dropConnection() {
  throw new Error('injected network error');
}

function buildErrorResponse(status, code) {
  return { status, headers: {}, data: { code, message: 'injected fault' } };
}

/** What can happen to one request. `deliver` sends it to the server and returns the response. */
export const NETWORK_FAULTS = {
  none: (deliver) => deliver(),
  lostRequest: dropConnection,
  lostResponse: (deliver) => deliver().then(dropConnection),
  duplicate: (deliver) => deliver().then(deliver),
  delayedRequest(deliver, world) {
    world.delayedRequests.push(deliver);
    dropConnection();
  },
  serverError: () => buildErrorResponse(503, 'internal_error'),
  refusal: () => buildErrorResponse(400, 'invalid_request'),
  captivePortal: () => ({ status: 200, headers: {}, data: '<html>Wi-Fi sign-in</html>' }),
};

async function sendHttpRequest({ baseURL, url, params, method, headers, data }) {
  const query = params?.since ? `?since=${params.since}` : '';
  const options = { agent, method, headers: headers.toJSON() };
  const [response] = await once(http.request(baseURL + url + query, options).end(data), 'response');
  const body = await readText(response);
  return {
    status: response.statusCode,
    headers: { ...response.headers },
    data: body && JSON.parse(body),
  };
}

async function deliverRequest(world, phone, request) {
  const response = await sendHttpRequest(request);
  if (response.status >= 500) throw new Error(`${request.url} answered ${response.status}`);
  const operations = request.url === '/sync' ? JSON.parse(request.data).ops : [];
  const results = response.data.results ?? [];
  world.checkExchange({
    phone,
    url: request.url,
    response,
    outcomes: results.map((result, index) => ({ operation: operations[index], result })),
  });
  return response;
}

/** An axios adapter that applies the next of `phone.faults` to each request. */
export function createFaultyAdapter(world, phone) {
  function collectError(error) {
    world.errors.push(error);
    throw error;
  }

  return async (request) => {
    const { name, concurrentStep } = phone.faults.shift() ?? { name: 'none' };
    const deliver = () => deliverRequest(world, phone, request).catch(collectError);
    try {
      return await NETWORK_FAULTS[name](deliver, world);
    } finally {
      if (concurrentStep) await world.runStep(concurrentStep).catch(collectError);
    }
  };
}
