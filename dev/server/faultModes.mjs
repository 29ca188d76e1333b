const SLOW_DELAY_MS = 4000;

function sendError(response, status, code) {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify({ code, message: `injected fault with status ${status}` }));
}

/** Each mode is a middleware that runs before the real server. */
export const FAULT_MODES = {
  normal: (_request, _response, next) => next(),
  slow: (_request, _response, next) => setTimeout(next, SLOW_DELAY_MS).unref(),
  offline: (request) => request.socket.destroy(),
  refusing: (_request, response) => sendError(response, 400, 'invalid_request'),
  failing: (_request, response) => sendError(response, 503, 'internal_error'),
};
