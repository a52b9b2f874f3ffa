const HONORIFICS = /^((prof|drs|dra|dr|ir|hj|h|bapak|ibu|pak|bu)(\. ?| ))+/;

/** Equal for "Dra. Hj. Ratna Kusumawati, S.Pd." and "RATNA KUSUMAWATI". */
export const personKeyOf = (name) =>
  name
    .toLowerCase()
    .replace(/,.*| [sm]\. ?(pd|ag|si|kom)\b.*/, "")
    .replace(HONORIFICS, "")
    .replace(/[^\p{L}\p{N}]/gu, "");
