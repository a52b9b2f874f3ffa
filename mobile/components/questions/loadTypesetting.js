import { loadArabicFont, TypesetText } from "./TypesetText";

export const loadTypesetting = async () => ({ loadArabicFont, TypesetText });
