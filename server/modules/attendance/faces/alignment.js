export const CHIP_SIZE = 150;

const PADDING = 0.25;

/**
 * Where the descriptor's training put five landmarks on a unit face (dlib's five-point layout):
 * the corners of both eyes and the base of the nose, each under its index in the face mesh.
 */
const LAYOUT = [
  [263, 0.8596, 0.2135],
  [362, 0.6461, 0.229],
  [33, 0.1206, 0.2137],
  [133, 0.3341, 0.2291],
  [2, 0.4901, 0.6278],
];

const onChip = (unit) => ((unit + PADDING) / (1 + 2 * PADDING)) * CHIP_SIZE;

/** The least-squares turn, scale and shift from the chip to the photo, as `tf.image.transform` takes it. */
export function chipTransformOf(mesh) {
  const pairs = LAYOUT.map(([index, x, y]) => ({
    x: onChip(x),
    y: onChip(y),
    u: mesh[index][0],
    v: mesh[index][1],
  }));
  const mean = (valueOf) => pairs.reduce((sum, pair) => sum + valueOf(pair), 0) / pairs.length;
  const [x0, y0, u0, v0] = ["x", "y", "u", "v"].map((axis) => mean((pair) => pair[axis]));
  const spread = mean(({ x, y }) => (x - x0) ** 2 + (y - y0) ** 2);
  const cos = mean(({ x, y, u, v }) => (x - x0) * (u - u0) + (y - y0) * (v - v0)) / spread;
  const sin = mean(({ x, y, u, v }) => (x - x0) * (v - v0) - (y - y0) * (u - u0)) / spread;
  return [cos, -sin, u0 - cos * x0 + sin * y0, sin, cos, v0 - sin * x0 - cos * y0, 0, 0];
}
