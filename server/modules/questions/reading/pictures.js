import { refuseFile } from "../../../platform/files/refusals.js";
import { cleanImage } from "../../../platform/media/images.js";

const GAP = 24;
const MAX_STACKED = 12;
const MAX_TOTAL_PIXELS = 400_000_000;
const WHITE = { channels: 3, background: "white" };

/** Word keeps a whole screenshot and shows a part. The rest may well hold the answer. */
function cropped(image, { width, height }, { left, top, right, bottom }) {
  const [x, y] = [width * left, height * top].map(Math.round);
  return image.extract({
    left: x,
    top: y,
    width: Math.round(width * (1 - right)) - x,
    height: Math.round(height * (1 - bottom)) - y,
  });
}

/** A question has room for one picture, so several go one under another. */
async function stacked(sharp, images) {
  if (images.length === 1) return images[0].data;
  let top = 0;
  const layers = images.map(({ data, info }) => {
    const layer = { input: data, left: 0, top };
    top += info.height + GAP;
    return layer;
  });
  const width = Math.max(...images.map(({ info }) => info.width));
  const sheet = sharp({ create: { width, height: top - GAP, ...WHITE } }).composite(layers);
  return (await cleanImage(await sheet.png({ compressionLevel: 1 }).toBuffer())).data;
}

/**
 * Makes the JPEGs that a file's questions show. `add(indexes)` joins some of the file's `pictures`
 * into one, and gives its `index` in `made`, and whether any of them `isLost`.
 */
export function pictureMaker(pictures) {
  const made = [];
  const known = new Map();
  let pixels = 0;

  async function prepared(sharp, { bytes, crop }) {
    const { width = 0, height = 0 } = await sharp(bytes)
      .metadata()
      .catch(() => ({}));
    pixels += width * height;
    if (pixels > MAX_TOTAL_PIXELS) throw refuseFile.fileTooComplex();
    try {
      const whole = await cleanImage(bytes);
      if (!crop) return whole;
      return await cleanImage(await cropped(sharp(whole.data), whole.info, crop).png().toBuffer());
    } catch {
      return undefined;
    }
  }

  async function make(indexes) {
    const { default: sharp } = await import("sharp");
    const images = [];
    for (const index of indexes.slice(0, MAX_STACKED)) {
      const image = pictures[index].bytes?.length && (await prepared(sharp, pictures[index]));
      if (image) images.push(image);
    }
    return {
      index: images.length ? made.push(await stacked(sharp, images)) - 1 : null,
      isLost: images.length < indexes.length,
    };
  }

  async function add(indexes) {
    if (!indexes.length) return { index: null };
    if (!known.has(indexes.join())) known.set(indexes.join(), await make(indexes));
    return known.get(indexes.join());
  }

  return { made, add };
}
