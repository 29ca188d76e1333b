import { containsInk, SIGNATURE_WIDTH_PIXELS } from '@services/device/signatureImage';

// WebGL discards a canvas's pixels after each frame unless its context asks to keep them.
function preserveDrawingBuffers() {
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (type, attributes) {
    return getContext.call(this, type, { ...attributes, preserveDrawingBuffer: true });
  };
}

/** Copies the Skia canvas inside the view. Unlike view-shot, it omits the view's other content. */
export function createPreviewSignatureCapture() {
  preserveDrawingBuffers();
  return {
    async capturePng(viewRef) {
      const source = viewRef.current.querySelector('canvas');
      const width = SIGNATURE_WIDTH_PIXELS;
      const height = Math.round((width * source.height) / source.width);
      const target = Object.assign(document.createElement('canvas'), { width, height });
      const context = target.getContext('2d');
      context.drawImage(source, 0, 0, width, height);
      return {
        base64: target.toDataURL('image/png').split(',')[1],
        hasInk: containsInk(context.getImageData(0, 0, width, height).data),
      };
    },
  };
}
