import { SIGNATURE_PNG_BASE64 } from '../../domain/test/builders';

export function createFakeSignatureCapture({ base64 = SIGNATURE_PNG_BASE64, hasInk = true } = {}) {
  return {
    capturePng: async () => ({ base64, hasInk }),

    setHasInk(value) {
      hasInk = value;
    },
  };
}
