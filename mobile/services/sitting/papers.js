import { fetchBytes, localImage } from "../api/media";
import { localUriOf } from "../localFiles";
import { queryClient } from "../queryCache";
import { vault } from "./vault";

// The server has every paper, so a device that cannot keep one still runs the exam from memory.
const ifPossible = (work) => work.catch(() => undefined);

export const keptPaperOf = (attemptId) => ({
  read: () => ifPossible(vault.readText(attemptId).then(JSON.parse)),
  write: (paper) => ifPossible(vault.write(attemptId, JSON.stringify(paper))),
  remove: () => ifPossible(vault.remove(attemptId)),
});

export const forgetPapers = () => ifPossible(vault.remove(""));

export const imageUrlsOf = (questions) => [
  ...new Set(
    questions
      .flatMap(({ imageUrl, optionImageUrls }) => [imageUrl, ...optionImageUrls])
      .filter(Boolean),
  ),
];

/** Makes an image ready for `Picture`, from the device or else from the server. It throws if neither has it. */
export async function keepImage(attemptId, url) {
  const name = `${attemptId}-${url.split("/").at(-1)}.jpg`;
  let bytes = await ifPossible(vault.readBytes(name));
  if (!bytes) {
    bytes = new Uint8Array(await fetchBytes(url));
    await ifPossible(vault.write(name, bytes));
  }
  const query = localImage(url);
  // Built with its options, so that it is neither collected nor written to the cache of reads.
  const cached = queryClient
    .getQueryCache()
    .build(queryClient, queryClient.defaultQueryOptions(query));
  if (cached.state.data) return;
  await cached.cancel({ silent: true });
  cached.setData(localUriOf(bytes, name));
}
