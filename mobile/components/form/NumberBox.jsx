import { useState } from "react";
import { readTypedNumber } from "../../../rules/typedNumber.js";
import { formatNumber } from "../../services/formats";
import { TextBox } from "../kit";

/** Its value is a number, null while empty, or the text itself while that is no number. */
export function NumberBox({ value = null, onChange, ...box }) {
  const [typed, setTyped] = useState("");
  // "7," means 7, yet must stay on the screen until the next digit comes.
  const shown = readTypedNumber(typed) === value ? typed : formatNumber(value ?? "");
  function change(text) {
    setTyped(text);
    onChange(readTypedNumber(text));
  }
  return <TextBox inputMode="decimal" value={shown} onChangeText={change} {...box} />;
}
