import { formPartOf, localUriOf } from "../localFiles";
import { post, request } from "./client";

const SLOW_LINK_MS = 120_000;

/** Posts `file` ({ uri, name?, mimeType? }) as multipart, after the text `fields`. */
export async function postFile(path, fields, file, options) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", await formPartOf(file));
  return post(path, form, {
    timeout: SLOW_LINK_MS,
    headers: { "Content-Type": "multipart/form-data" },
    ...options,
  });
}

/** Gives `{ key, url }`. */
export const uploadImage = (purpose, uri) =>
  postFile("/media", { purpose }, { uri, name: "image.jpg", mimeType: "image/jpeg" });

export const fetchBytes = async (path, params) =>
  (
    await request({
      url: path.replace(/^\/api/, ""),
      params,
      responseType: "arraybuffer",
      timeout: SLOW_LINK_MS,
    })
  ).data;

/** Images need the access token, which an <Image> cannot send in a browser, so they are fetched first. */
export const localImage = (url) => ({
  queryKey: ["image", url],
  queryFn: async () => localUriOf(await fetchBytes(url), `${url.split("/").at(-1)}.jpg`),
  staleTime: "static",
  gcTime: Infinity,
  meta: { secret: true },
});
