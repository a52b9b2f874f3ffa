import path from "node:path/posix";
import { parseXml } from "@rgrove/parse-xml";

const local = (name) => name.slice(name.indexOf(":") + 1);

/** Programs choose their own namespace prefixes, so only local names are kept. */
function simplified({ name, attributes, children }) {
  const elements = children.filter(({ type }) => type === "element");
  return {
    name: local(name),
    attributes: Object.fromEntries(
      Object.entries(attributes).map(([key, value]) => [local(key), value]),
    ),
    children: elements.map(simplified),
    text: elements.length ? "" : children.map(({ text }) => text ?? "").join(""),
  };
}

/** The root element of a part of an Office file, or undefined if it has no such part. */
export const partOf = (parts, name) =>
  parts[name] && simplified(parseXml(new TextDecoder().decode(parts[name])).root);

/** The element at a path of names below `node`. */
export const childOf = (node, ...names) =>
  names.reduce((parent, name) => parent?.children.find((child) => child.name === name), node);

export const childrenOf = (node, name) =>
  node?.children.filter((child) => child.name === name) ?? [];

export const valueOf = (node, ...names) => childOf(node, ...names)?.attributes.val;

/** A switch such as <w:vanish/> is on unless its value says otherwise. */
export const isOn = (node, ...names) =>
  Boolean(childOf(node, ...names)) && !["0", "false", "off"].includes(valueOf(node, ...names));

/** The outermost elements of some names, at any depth. */
export const descendantsOf = (node, ...names) =>
  node?.children.flatMap((child) =>
    names.includes(child.name) ? child : descendantsOf(child, ...names),
  ) ?? [];

/** The parts that a part refers to, as a Map from a relationship's id to the part's name. */
export function linksOf(parts, name) {
  const folder = path.dirname(name);
  const links = partOf(parts, path.join(folder, "_rels", `${path.basename(name)}.rels`));
  return new Map(
    childrenOf(links, "Relationship").map(({ attributes: { Id, Target } }) => [
      Id,
      path.resolve("/", folder, Target).slice(1),
    ]),
  );
}

/** `{ bytes, crop? }` of a DrawingML <pic>. A picture that is only linked has no bytes. */
export function pictureOf(pic, parts, links) {
  const edges = childOf(pic, "blipFill", "srcRect")?.attributes ?? {};
  const [left, top, right, bottom] = ["l", "t", "r", "b"].map((edge) =>
    Math.max(0, (edges[edge] ?? 0) / 100_000),
  );
  return {
    bytes: parts[links.get(childOf(pic, "blipFill", "blip")?.attributes.embed)],
    crop: left + top + right + bottom > 0 ? { left, top, right, bottom } : undefined,
  };
}
