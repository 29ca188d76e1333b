import { PaintStyle, Skia, StrokeCap } from '@shopify/react-native-skia';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { signatureCapture } from '@services/device/signatureCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const STROKE = 'M100 200C200 0 300 300 700 100';
const DOT = 'M100 100l0.1 0';
const viewRef = { current: { measure: (callback) => callback(0, 0, 600, 200) } };

function mockCapturedImage({ svgPath, background = 'transparent' }) {
  const surface = Skia.Surface.Make(900, 300);
  surface.getCanvas().clear(Skia.Color(background));
  if (svgPath) {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color('#003F75'));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeWidth(4);
    surface.getCanvas().drawPath(Skia.Path.MakeFromSVGString(svgPath), paint);
  }
  const base64 = surface.makeImageSnapshot().encodeToBase64();
  captureRef.mockResolvedValue(base64);
  return base64;
}

const readPixels = (base64) =>
  Buffer.from(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64)).readPixels());

test.each([
  ['a stroke on a transparent background', true, { svgPath: STROKE }],
  ['a stroke on a white background', true, { svgPath: STROKE, background: 'white' }],
  ['a transparent image', false, {}],
  ['a white image', false, { background: 'white' }],
  ['a black image', false, { background: 'black' }],
  ['a dot', false, { svgPath: DOT }],
])('for %s, hasInk is %s', async (_description, expected, image) => {
  mockCapturedImage(image);

  const { hasInk } = await signatureCapture.capturePng(viewRef);

  expect(hasInk).toBe(expected);
});

test('returns a PNG with the captured pixels', async () => {
  const capturedBase64 = mockCapturedImage({ svgPath: STROKE, background: 'white' });

  const { base64 } = await signatureCapture.capturePng(viewRef);

  expect(base64).toMatch(/^iVBORw0KGgo[\w+/=]+$/);
  expect(readPixels(base64).equals(readPixels(capturedBase64))).toBe(true);
});

test("requests 900 pixels in the platform's unit, at the view's aspect ratio", async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  mockCapturedImage({});

  await signatureCapture.capturePng(viewRef);

  expect(captureRef.mock.lastCall[1]).toMatchObject(
    Platform.select({ ios: { width: 300, height: 100 }, android: { width: 900, height: 300 } }),
  );
});
