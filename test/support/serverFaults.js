// Middleware for `server.setMode`.

export function respondWith(status, body = { code: 'injected_fault', message: 'injected fault' }) {
  const isHtml = typeof body === 'string';
  return (_request, response) => {
    response.writeHead(status, { 'Content-Type': isHtml ? 'text/html' : 'application/json' });
    response.end(isHtml ? body : JSON.stringify(body));
  };
}

/** The server handles the request, and the connection drops before the response is complete. */
export function loseResponse(request, response, next) {
  response.end = () => request.socket.destroy();
  next();
}

/** Applies `middleware` to the first `count` requests whose path starts with `path`. */
export function limitToPath(path, middleware, count = Infinity) {
  return (request, response, next) => {
    if (request.url.startsWith(path) && count-- > 0) middleware(request, response, next);
    else next();
  };
}

/** Awaits `callback` once, after the server has handled a request to `path` and before it answers. */
export function runDuringRequest(path, callback) {
  function delayResponse(_request, response, next) {
    const endResponse = response.end.bind(response);
    response.end = async (...parameters) => {
      await callback();
      endResponse(...parameters);
    };
    next();
  }
  return limitToPath(path, delayResponse, 1);
}
