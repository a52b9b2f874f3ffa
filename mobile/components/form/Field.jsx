import { Column, Detail, Notice } from "../kit";

/** A label above a control, and its hint or error below. `onNavy` is for the sign-in page. */
export const Field = ({ label, hint, error, onNavy, grow, children }) => (
  <Column gap="xs" grow={grow}>
    {label ? (
      <Detail bold tone={onNavy ? "light" : "info"}>
        {label}
      </Detail>
    ) : null}
    {children}
    {error && onNavy ? <Notice tone="bad" message={error} /> : null}
    {error && !onNavy ? (
      <Detail role="alert" tone="bad">
        {error}
      </Detail>
    ) : null}
    {hint && !error ? <Detail tone={onNavy ? "light" : "quiet"}>{hint}</Detail> : null}
  </Column>
);
