export const selectsOnFocus = { selectTextOnFocus: true };
