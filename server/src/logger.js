import pino from 'pino';

/** Pino's own serializer copies every property, and libraries attach request bodies to errors. */
function serializeError({ name, code, stack }) {
  return { name, code, stack };
}

export function createLogger(destination) {
  const options = {
    serializers: { err: serializeError },
    timestamp: pino.stdTimeFunctions.isoTime,
  };
  return pino(options, destination);
}
