export const TOKEN_LENGTH = 6;

/** Leaves out characters that are misread on a whiteboard: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, 6 G, U V. */
export const TOKEN_ALPHABET = "ACDEFHJKMNPRTWXY3479";

export const normaliseToken = (typed) => typed.replace(/\s/g, "").toUpperCase();

/** `randomBelow(n)` gives a whole number from 0 to n − 1. */
export const makeToken = (randomBelow) =>
  Array.from(
    { length: TOKEN_LENGTH },
    () => TOKEN_ALPHABET[randomBelow(TOKEN_ALPHABET.length)],
  ).join("");
