/** A script of its own, which an exam with no formulas and no Arabic never loads. */
export const loadTypesetting = () => import("./TypesetText");
