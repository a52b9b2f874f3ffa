import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { unzipSync } from "fflate";
import { IMPORT_MAX_BYTES } from "../../../rules/importLimits.js";
import { refuseFile, unlessDamaged } from "./refusals.js";

const ZIP = "PK\x03\x04";
const OLD_OFFICE = "\xd0\xcf\x11\xe0";

// Word and Excel also save RTF and web pages under the names .doc and .xls.
const NOT_PLAIN_TEXT = /^\s*(%PDF|\{\\rtf|<\?xml|<!doctype|<html|<table|MIME-Version)|\0/i;

function unpack(bytes) {
  let size = 0;
  const withinLimit = ({ originalSize }) => {
    size += originalSize;
    if (size > IMPORT_MAX_BYTES) throw refuseFile.fileTooLarge();
    return true;
  };
  return unzipSync(bytes, { filter: withinLimit });
}

/** A byte-order mark decides. Without one, what is not UTF-8 was saved by Windows as "ANSI". */
const textOf = (bytes) =>
  legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252").replace(/\r{0,2}\n|\r/g, "\n");

async function contentOf(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === OLD_OFFICE) throw refuseFile.fileOldFormat();
  if (signature === ZIP) {
    const parts = await unlessDamaged(() => unpack(bytes));
    if (parts["xl/workbook.xml"]) return { kind: "xlsx", parts };
    return Object.keys(parts).some((name) => name.startsWith("word/")) && { kind: "docx", parts };
  }
  const text = textOf(bytes);
  if (!text.trim()) throw refuseFile.fileEmpty();
  return !NOT_PLAIN_TEXT.test(text) && { kind: "text", text };
}

const EXTENSIONS = { docx: ".docx", xlsx: ".xlsx", text: ".csv" };

/**
 * Tells a file's kind by its content, whatever its name, and refuses any that is not in `kinds`.
 * Gives `{ kind: "text", text }` with \n line ends, or `{ kind: "docx" | "xlsx", parts }`.
 */
export async function openFile(bytes, kinds) {
  if (bytes.length > IMPORT_MAX_BYTES) throw refuseFile.fileTooLarge();
  const file = await contentOf(bytes);
  if (kinds.includes(file.kind)) return file;
  throw refuseFile.fileUnsupported({ formats: kinds.map((kind) => EXTENSIONS[kind]).join(" / ") });
}
