let frame;

/** expo-print would print the app itself, so the page is printed from a frame of its own. */
export function printPage(html) {
  frame?.remove();
  frame = Object.assign(document.createElement("iframe"), {
    name: "print",
    title: "print",
    srcdoc: html,
  });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.setAttribute("aria-hidden", "true");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame.contentWindow.print());
    document.body.append(frame);
  });
}
