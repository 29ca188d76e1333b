import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { renderContractHtml, renderProposalHtml } from '../src/documents/index.js';
import { hasErrors, validateSnapshot } from '../src/index.js';
import { buildDependent, buildSaleSnapshot, buildSigning } from './builders.js';

const validSnapshot = buildSaleSnapshot({
  dependents: [buildDependent({ birthDate: '2008-02-05' })],
});

function replaceValue(path, value) {
  const snapshot = structuredClone(validSnapshot);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], snapshot);
  parent[keys.at(-1)] = value;
  return snapshot;
}

function listPaths(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) => [
    key,
    ...listPaths(child).map((path) => `${key}.${path}`),
  ]);
}

describe('validateSnapshot', () => {
  it('accepts the result of buildSnapshot after a JSON round trip', () => {
    assert.deepEqual(validateSnapshot(JSON.parse(JSON.stringify(validSnapshot))), {});
  });

  for (const [description, path, value] of [
    ['a plan without accommodation', 'plan.accommodation', null],
    ['a plan without an ANS number', 'plan.planAnsNumber', null],
    ['a plan without a waiting period', 'plan.waitingDays', 0],
    ['a plan without co-payment', 'plan.coPay', false],
    ['empty terms', 'terms', ''],
    ['a total that differs from the sum', 'monthlyTotalCents', 1],
    ['a start date in the past', 'startDate', '2001-01-01'],
    ['an unknown field', 'holder.nickname', { any: 'value' }],
  ]) {
    it(`accepts ${description}`, () => {
      assert.deepEqual(validateSnapshot(replaceValue(path, value)), {});
    });
  }

  for (const value of [null, 'text', 7, []]) {
    it(`rejects the JSON value ${JSON.stringify(value)}`, () => {
      assert.deepEqual(validateSnapshot(value), { snapshot: 'invalid' });
    });
  }

  for (const [description, path, value, expectedCode] of [
    ['a beneficiary without a name', 'beneficiaries.1.name', '', 'required'],
    ['a beneficiary without a birth date', 'beneficiaries.1.birthDate', null, 'required'],
    ['no beneficiaries', 'beneficiaries', [], 'required'],
    ['12 beneficiaries', 'beneficiaries', Array(12).fill({}), 'too_many'],
    ['a null band', 'bands', [null], 'invalid'],
    ['a band price of zero', 'bands.0.monthlyCents', 0, 'out_of_range'],
    ['a holder that is a string', 'holder', 'Marina', 'invalid'],
    ['an unknown language', 'language', 'es', 'invalid'],
    ['an unknown format version', 'formatVersion', 2, 'invalid'],
    ['terms of 20,001 characters', 'terms', 'a'.repeat(20001), 'too_long'],
  ]) {
    it(`rejects ${description}`, () => {
      assert.deepEqual(validateSnapshot(replaceValue(path, value)), { [path]: expectedCode });
    });
  }

  it('accepts only what the documents can render, whichever value is replaced', () => {
    const values = [undefined, null, true, 0, -1, 1.5, 1e15, '', '<script>', 'constructor', [], {}];
    const signing = buildSigning();
    const acceptedSnapshots = listPaths(validSnapshot)
      .flatMap((path) => values.map((value) => replaceValue(path, value)))
      .filter((snapshot) => !hasErrors(validateSnapshot(snapshot)));

    const documents = acceptedSnapshots.flatMap((snapshot) => [
      renderProposalHtml({ snapshot, proposalNo: null }),
      renderContractHtml({ snapshot, signing, proposalNo: null }),
    ]);

    assert.notEqual(documents.length, 0);
    for (const html of documents) {
      assert.doesNotMatch(html, /<script|\[object|\b(undefined|null|NaN|Infinity|function)\b/);
    }
  });
});
