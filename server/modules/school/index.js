export { addToCatalogue, changeRegister, selectCurrent } from "./register.js";
export { readSchool, writeSchool } from "./settings.js";
