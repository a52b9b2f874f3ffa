import { useEffect } from "react";

const isStop = (element) =>
  !element.disabled && !element.closest("[inert]") && element.getClientRects().length > 0;

function moveFocus(event) {
  if (event.key !== "Tab" || event.ctrlKey || event.metaKey || event.altKey) return;
  event.preventDefault();
  const stops = [...document.querySelectorAll('[tabindex="0"], input, textarea')].filter(isStop);
  const index = stops.indexOf(document.activeElement);
  stops.at(event.shiftKey ? Math.max(index, 0) - 1 : (index + 1) % stops.length)?.focus();
}

/** Tab goes round the page's controls. Past the last, it would enter the browser's, which is leaving. */
export function useTabLoop() {
  useEffect(() => {
    document.addEventListener("keydown", moveFocus, true);
    return () => document.removeEventListener("keydown", moveFocus, true);
  }, []);
}
