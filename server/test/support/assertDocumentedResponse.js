import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const contract = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
const ajv = addFormats(new Ajv({ strict: false })).addSchema(contract, 'contract');

/** Returns the JSON pointer of the response's schema, or null if the response has no body. */
function findSchemaPointer(method, routePath, status) {
  const responses = contract.paths[routePath]?.[method]?.responses;
  const definition = responses?.[status];
  if (!definition) {
    assert.ok(status >= 400, `status ${status} of ${method} ${routePath} is not documented`);
    return '#/components/schemas/Error';
  }
  if (!definition.$ref && !definition.content) return null;
  const inlinePointer = `#/paths/${routePath.replaceAll('/', '~1')}/${method}/responses/${status}`;
  return `${definition.$ref ?? inlinePointer}/content/application~1json/schema`;
}

/** Asserts that a Supertest response has a status and a body that openapi.yaml allows. */
export function assertDocumentedResponse({ request, status, body, text }) {
  const routePath = new URL(request.url).pathname.replace(/^\/sales\/[^/]+/, '/sales/{id}');
  const pointer = findSchemaPointer(request.method.toLowerCase(), routePath, status);
  if (pointer === null) assert.equal(text, '');
  else assert.ok(ajv.validate(`contract${pointer}`, body), ajv.errorsText());
}
