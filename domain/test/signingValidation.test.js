import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { LIMITS, validateSigning } from '../src/index.js';
import { buildSigning, SIGNATURE_PNG_BASE64 } from './builders.js';

function buildSignatureOfSize(byteCount) {
  return Buffer.concat([Buffer.from(SIGNATURE_PNG_BASE64, 'base64')], byteCount).toString('base64');
}

describe('validateSigning', () => {
  it('accepts a PNG of exactly the size limit', () => {
    const signature = buildSignatureOfSize(LIMITS.signatureBytes);

    assert.deepEqual(validateSigning(buildSigning({ signature })), {});
  });

  it('rejects a PNG one byte above the size limit', () => {
    const signature = buildSignatureOfSize(LIMITS.signatureBytes + 1);

    const errors = validateSigning(buildSigning({ signature }));

    assert.deepEqual(errors, { signature: 'signature_too_large' });
  });

  for (const [description, field, value, expectedCode] of [
    ['no signature', 'signature', null, 'required'],
    ['a signature that is not a string', 'signature', [SIGNATURE_PNG_BASE64], 'invalid'],
    ['an image that is not a PNG', 'signature', btoa('<svg></svg>'), 'invalid'],
    ['a data URL', 'signature', `data:image/png;base64,${SIGNATURE_PNG_BASE64}`, 'invalid'],
    ['base64 of a wrong length', 'signature', SIGNATURE_PNG_BASE64.slice(0, 41), 'invalid'],
    ['characters outside base64', 'signature', 'iVBORw0KGgoA" a=', 'invalid'],
    ['a local time', 'signedAt', '2027-01-19T15:14:00', 'invalid_date'],
    ['a blank rep name', 'repName', ' ', 'required'],
    ['a hash of 63 digits', 'contentHash', 'a'.repeat(63), 'invalid'],
    ['a hash that is not hexadecimal', 'contentHash', 'g'.repeat(64), 'invalid'],
  ]) {
    it(`rejects ${description}`, () => {
      const errors = validateSigning(buildSigning({ [field]: value }));

      assert.deepEqual(errors, { [field]: expectedCode });
    });
  }
});
