/** react-native-web selects on a timer, which can swallow the first digit of a quick typist. */
export const selectsOnFocus = { onFocus: ({ target }) => target.select() };
