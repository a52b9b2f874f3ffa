export { describePlan, storeImport } from "./importing.js";
export { people } from "./people/index.js";
