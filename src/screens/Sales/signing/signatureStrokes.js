// A stroke's extent is the greatest distance, in points, between its start and any of its points.
const MAX_DOT_EXTENT = 12;
const MIN_SIGNATURE_EXTENT = 60;

/** Taps and dots add nothing, however many there are. Initials are enough. */
export function isSignature(strokeExtents) {
  const lineExtents = strokeExtents.filter((extent) => extent > MAX_DOT_EXTENT);
  return lineExtents.reduce((sum, extent) => sum + extent, 0) >= MIN_SIGNATURE_EXTENT;
}
