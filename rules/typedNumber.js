/** Reads "87,5" and "87.5" alike. Nothing typed is null; anything else that is no number comes back as typed. */
export function readTypedNumber(typed) {
  const text = typed.trim();
  if (!text) return null;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(",", ".")) : typed;
}
