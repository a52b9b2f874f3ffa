import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** `crypto.randomUUID` is missing on plain HTTP, which a lab network may be. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
