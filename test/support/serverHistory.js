import { randomUUID } from 'node:crypto';

/** Returns the instant that is `offsetMs` after the server's current time. */
export function getServerInstant(server, offsetMs = 0) {
  return new Date(server.context.clock.getNow().getTime() + offsetMs).toISOString();
}

/** Adds a visit to the server. `followUpInMs` counts from the server's current time. */
export function insertContact(server, client, { followUpInMs, author, ...fields } = {}) {
  const entry = {
    id: randomUUID(),
    clientId: client.id,
    type: 'visit',
    outcome: 'call_back',
    text: '',
    at: getServerInstant(server),
    followUpAt: followUpInMs === undefined ? null : getServerInstant(server, followUpInMs),
    ...fields,
  };
  return server.insertRecord('historyEntry', entry, author);
}

/** Adds a client with an open follow-up to the server, and returns the client. */
export function insertFollowUp(server, { name = 'Helena Prado', ...contact }) {
  const client = server.insertClient({ name });
  insertContact(server, client, contact);
  return client;
}
