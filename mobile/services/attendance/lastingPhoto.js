/** A file in the app's cache is still there after a restart. */
export const lastingUriOf = async (uri) => uri;
