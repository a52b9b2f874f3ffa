export { formulaSheet, sheetOfPaper } from "./formulas/drawings.js";
