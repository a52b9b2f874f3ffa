const SUMMARY_LENGTH = 140;

// No images, so that opening an item asks nothing of another site. No styles, so that it stays legible.
const SAFE_HTML = {
  allowedTags: "p br hr h2 h3 strong b em i u s ul ol li blockquote a".split(" "),
  allowedAttributes: { a: ["href"], ol: ["start"] },
  allowedSchemes: ["http", "https", "mailto", "tel"],
  allowProtocolRelative: false,
  nestingLimit: 12,
  transformTags: { h1: "h2", h4: "h3", h5: "h3", h6: "h3", div: "p", tr: "p" },
};

function shortened(text) {
  const characters = [...text.replace(/\s+/g, " ").trim()];
  const kept = characters.slice(0, SUMMARY_LENGTH).join("");
  return characters.length > SUMMARY_LENGTH ? `${kept}…` : kept;
}

/** Turns what an admin typed, as Markdown or HTML, into safe HTML and its first paragraph as plain text. */
export async function renderBody(source) {
  const { default: markdownIt } = await import("markdown-it");
  const { default: sanitize } = await import("sanitize-html");
  // Text pasted from a letter is often indented, and is not code.
  const markdown = markdownIt({ html: true, breaks: true, linkify: true }).disable([
    "code",
    "table",
  ]);
  const body = sanitize(markdown.render(source), SAFE_HTML).trim();
  const blocks = body
    .split(/<\/(?:p|h\d|li)>/)
    .map((block) => block.replace(/<br \/>/g, " ").replace(/<[^>]*>/g, ""));
  const words = blocks.find((block) => block.trim()) ?? "";
  return { source, body, summary: shortened(words.replace(/&\w+;/g, markdown.utils.unescapeAll)) };
}
