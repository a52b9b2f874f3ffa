import { useTranslation } from "react-i18next";
import { domInputStyle } from "./domInputStyle";

/** The browser's own list works by keyboard and with a screen reader, which the phone's dropdown does not here. */
export function Select({ label, options, value, onChange, none, isInvalid, disabled }) {
  const { t } = useTranslation();
  return (
    <select
      aria-label={label}
      aria-invalid={isInvalid}
      disabled={disabled}
      value={options.findIndex((option) => option.value === value)}
      onChange={(event) => onChange(options[event.target.value]?.value ?? null)}
      style={domInputStyle(isInvalid)}
    >
      <option value={-1} disabled={!none}>
        {none ?? t("common.choose")}
      </option>
      {options.map((option, index) => (
        <option key={option.value} value={index}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
