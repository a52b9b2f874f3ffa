const files = require.context("./links", false, /\.js$/);

/** Each file in links/ lists one area's pages, as `{ order, href, label, icon, roles }`. */
const LINKS = files
  .keys()
  .flatMap((name) => files(name).default)
  .sort((a, b) => a.order - b.order);

export const linksFor = (role) => LINKS.filter((link) => link.roles.includes(role));

/** Students and staff have so few pages that Home lists them, and a phone needs no drawer. */
export const hasDrawer = (role) => role !== "student" && role !== "staff";
