/** A 90 x 30 PNG with one stroke. */
export const SIGNATURE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAFoAAAAeAQAAAACEGjTVAAAAiElEQVQY02P4jwAHGKjAOY7MYUbi/BNE5hgicf5UInF+/ISy7wM5Hz9C2D/44Zz6/w3yQM7jj/8bgMIfGEF6nn/+x1D/gJ1BHsQ5/vmPnH3zAWawaec/f6jn4X9gD+b0P374v8H+O8Se+c/b/x+AWSr/nB/hAvsn9nDOP/sH9QiZ+odUDSoEBwDHaUF8UAfTbwAAAABJRU5ErkJggg==';

export function createFakeSignatureCapture({ base64 = SIGNATURE_BASE64, hasInk = true } = {}) {
  return {
    capturePng: async () => ({ base64, hasInk }),

    setHasInk(value) {
      hasInk = value;
    },
  };
}
