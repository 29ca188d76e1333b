import { LIMITS } from '../constants.js';
import { checkInstant, checkPattern, checkText, collectErrors } from './fields.js';

// `iVBORw0KGgo` is the base64 of the magic number that starts every PNG file.
const PNG_BASE64_PATTERN = /^iVBORw0KGgo[A-Za-z0-9+/]+={0,2}$/;
const SHA_256_PATTERN = /^[0-9a-f]{64}$/;

function countBase64Bytes(base64) {
  return Math.floor((base64.replace(/=/g, '').length * 3) / 4);
}

function checkSignature(signature) {
  const formatError = checkPattern(signature, PNG_BASE64_PATTERN);
  if (formatError) return formatError;
  if (countBase64Bytes(signature) > LIMITS.signatureBytes) return 'signature_too_large';
  return signature.length % 4 === 0 ? null : 'invalid';
}

/**
 * @param {string} signing.signature A PNG in padded base64, without a `data:` prefix or line breaks.
 * @returns {Record<string, string>} Error codes by field; empty when the values are valid.
 */
export function validateSigning({ signature, signedAt, repName, contentHash }) {
  return collectErrors({
    signature: checkSignature(signature),
    signedAt: checkInstant(signedAt),
    repName: checkText(repName),
    contentHash: checkPattern(contentHash, SHA_256_PATTERN),
  });
}
