export const MAX_ACCURACY_M = 50;

const EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

/** Metres along the ground between two `{ lat, lng }`. */
export function metresBetween(a, b) {
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** `fault` is "weak_signal", "too_far" or null. A weak reading's distance says little, so it comes first. */
export function judgeReading(reading, location) {
  const distanceM = Math.round(metresBetween(reading, location));
  if (reading.accuracyM > MAX_ACCURACY_M) return { distanceM, fault: "weak_signal" };
  return { distanceM, fault: distanceM > location.radiusM ? "too_far" : null };
}
