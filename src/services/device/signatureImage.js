export const SIGNATURE_WIDTH_PIXELS = 900;

const BYTES_PER_PIXEL = 4;
const MID_LEVEL = 128;

// Well above the area of a dot and well below that of initials, at SIGNATURE_WIDTH_PIXELS.
const MIN_INK_PIXEL_COUNT = 150;

/** Whether unpremultiplied RGBA pixels hold dark strokes on a light or transparent background. */
export function containsInk(pixels) {
  let inkPixelCount = 0;
  for (let index = 0; index < pixels.length; index += BYTES_PER_PIXEL) {
    const brightness = (pixels[index] + pixels[index + 1] + pixels[index + 2]) / 3;
    const alpha = pixels[index + 3];
    if (alpha >= MID_LEVEL && brightness < MID_LEVEL) inkPixelCount += 1;
  }
  // A failed capture of a GPU surface can be entirely black.
  const isMostlyDark = inkPixelCount > pixels.length / BYTES_PER_PIXEL / 2;
  return inkPixelCount >= MIN_INK_PIXEL_COUNT && !isMostlyDark;
}
