import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { containsInk, SIGNATURE_WIDTH_PIXELS } from './signatureImage';

const measureAspectRatio = (view) =>
  new Promise((resolve) => view.measure((_x, _y, width, height) => resolve(width / height)));

// view-shot ignores a width without a height, and reads both as points on iOS, pixels on Android.
async function getCaptureSize(view) {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const width = SIGNATURE_WIDTH_PIXELS / pixelsPerUnit;
  return { width, height: Math.round(width / (await measureAspectRatio(view))) };
}

function decodePng(base64) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!image) throw new Error('The captured view is not a decodable PNG');
  const imageInfo = {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return { imageInfo, pixels: image.readPixels(0, 0, imageInfo) };
}

function encodePng({ imageInfo, pixels }) {
  const bytesPerRow = pixels.length / imageInfo.height;
  return Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(pixels), bytesPerRow).encodeToBase64();
}

export const signatureCapture = {
  /** `viewRef` is a View with `collapsable={false}` around a Skia canvas that is not `opaque`. */
  async capturePng(viewRef) {
    const size = await getCaptureSize(viewRef.current);
    const bitmap = decodePng(
      await captureRef(viewRef, { ...size, format: 'png', result: 'base64' }),
    );
    // Encoded again at 8 bits a channel: wide-colour iPhones capture 16, which inflates the file.
    return { base64: encodePng(bitmap), hasInk: containsInk(bitmap.pixels) };
  },
};
