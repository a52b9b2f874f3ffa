import pLimit from "p-limit";
import { IMAGE_LONG_SIDE } from "../../../rules/media.js";
import { defineRefusals } from "../refusals.js";

const MAX_PIXELS = 50_000_000;
const FORMATS = ["jpeg", "png", "webp", "gif"];
const oneAtATime = pLimit(1);

const refuse = defineRefusals({
  unreadableImage: [
    400,
    "Berkas ini bukan gambar JPEG, PNG, WebP atau GIF sampai 50 megapiksel",
    "This file is not a JPEG, PNG, WebP or GIF image of up to 50 megapixels",
    "file",
  ],
});

async function reencode(bytes) {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
  const { format } = await image.metadata();
  if (!FORMATS.includes(format)) throw new Error(`${format} is not accepted`);
  return (
    image
      .resize(IMAGE_LONG_SIDE, IMAGE_LONG_SIDE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      // Diagrams and screenshots have fine coloured lines that subsampling would smear.
      .jpeg({ quality: 82, chromaSubsampling: format === "jpeg" ? "4:2:0" : "4:4:4" })
      .toBuffer({ resolveWithObject: true })
  );
}

/** Every stored image is made anew, upright, at most 1,600 px and with none of its metadata. */
export const cleanImage = (bytes) =>
  oneAtATime(reencode, bytes).catch(() => {
    throw refuse.unreadableImage();
  });
