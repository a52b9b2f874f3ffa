import { printAsync } from "expo-print";

/** Opens the system's print sheet, which can also save a PDF. */
export const printPage = (html) => printAsync({ html });
