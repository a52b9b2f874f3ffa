export { readSchool, writeSchool } from "./settings.js";
