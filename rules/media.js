export const IMAGE_LONG_SIDE = 1600;
export const IMAGE_MAX_BYTES = 10 * 1024 * 1024;

export const mediaUrlOf = (key) => `/api/media/${key}`;
export const mediaKeyOf = (url) => url.split("/").at(-1);
