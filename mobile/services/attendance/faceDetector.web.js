/** The detector is large, so it is fetched only for a selfie. */
export const loadFaceCounter = async () => (await import("./browserFaceCounter")).load();
