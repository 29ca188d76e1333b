import { en } from './en.js';
import { ptBR } from './ptBR.js';

const MESSAGES_BY_LANGUAGE = { en, 'pt-BR': ptBR };

export function getMessages(language) {
  return MESSAGES_BY_LANGUAGE[language];
}

/**
 * Lists the clauses that every contract adds to the plan's terms. They are not in the snapshot, so
 * rewording one requires a new `SNAPSHOT_FORMAT_VERSION`, or signed contracts would change too.
 *
 * @returns {{ title: string, text: string }[]}
 */
export function listContractClauses(language) {
  return Object.values(getMessages(language).clauses);
}
