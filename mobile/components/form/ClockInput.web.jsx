import { useState } from "react";
import { domInputStyle } from "./domInputStyle";

export function ClockInput({ mode, label, value, onChange, isInvalid, disabled }) {
  // A half-typed date stays in the box, and only a whole one reaches the form.
  const [partial, setPartial] = useState(null);
  function change({ target }) {
    const isWhole = target.value && target.validity.valid;
    setPartial(isWhole ? null : target.value);
    if (isWhole) onChange(target.value);
  }
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      disabled={disabled}
      {...(mode === "date" && { min: "2000-01-01", max: "2099-12-31" })}
      value={partial ?? value ?? ""}
      onChange={change}
      onBlur={() => setPartial(null)}
      style={domInputStyle(isInvalid)}
    />
  );
}
