export { rescoreAttempts } from "./rescoring.js";
