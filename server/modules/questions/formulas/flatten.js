// Turns MathJax's SVG into filled outlines, each only scaled and moved. That leaves a phone no
// styles, clipping or fonts to interpret in its own way. Lengths are thousandths of an em.
const SQUARE = "M0 0H1V1H0Z";
const RULE = 60;
const UNMOVED = { scaleX: 1, scaleY: 1, x: 0, y: 0 };
const MAX_SIZE = 100_000;
const MAX_SHAPES = 1500;
// The room that MathJax leaves where a line may break, by its `size`.
const BREAK_GAPS = [0, 111, 167, 222, 278, 333];

const numbersIn = (text) => (text.match(/-?[\d.]+(e-?\d+)?/g) ?? []).map(Number);

const moved = (place, x, y) => ({
  ...place,
  x: place.x + x * place.scaleX,
  y: place.y + y * place.scaleY,
});

const scaled = (place, x, y = x) => ({
  ...place,
  scaleX: place.scaleX * x,
  scaleY: place.scaleY * y,
});

function transformed(start, transform = "") {
  return [...transform.matchAll(/(\w+)\(([^)]*)\)/g)].reduce((place, [, name, values]) => {
    const [x, y] = numbersIn(values);
    if (name === "scale") return scaled(place, x, y);
    if (name === "translate") return moved(place, x, y ?? 0);
    throw new Error(name);
  }, start);
}

const shapeOf = (outline, { scaleX, scaleY, x, y }) => [
  outline,
  ...[scaleX, scaleY].map((scale) => Number(scale.toFixed(3))),
  ...[x, y].map(Math.round),
];

const bar = (place, x, y, width, height) =>
  shapeOf(SQUARE, scaled(moved(place, x, y), width, height));

function stroke(place, [x1, y1, x2, y2]) {
  if (x1 !== x2 && y1 !== y2) throw new Error("diagonal line");
  const [left, top] = [Math.min(x1, x2) - RULE / 2, Math.min(y1, y2) - RULE / 2];
  return bar(place, left, top, Math.abs(x2 - x1) + RULE, Math.abs(y2 - y1) + RULE);
}

function rectangle(place, attributes) {
  const [x, y, width, height] = ["x", "y", "width", "height"].map((name) =>
    Number(attributes[name] ?? 0),
  );
  if (attributes.fill !== "none" && !attributes.class) return [bar(place, x, y, width, height)];
  const [right, bottom] = [x + width, y + height];
  const sides = [
    [x, y, right, y],
    [x, bottom, right, bottom],
    [x, y, x, bottom],
    [right, y, right, bottom],
  ];
  return sides.map((side) => stroke(place, side));
}

/** A long bracket or bar is a straight piece, overstretched and then cut to a window. */
function stretched(place, { attributes, children }) {
  const [left, top, width, height] = numbersIn(attributes.viewBox);
  const window = moved(place, attributes.x - left, attributes.y - top);
  return children.map(({ attributes: { d, transform } }) => {
    const own = transformed(UNMOVED, transform);
    const cutX = (x) => Math.min(left + width, Math.max(left, own.x + x * own.scaleX));
    const cutY = (y) => Math.min(top + height, Math.max(top, own.y + y * own.scaleY));
    const outline = d.replace(/([A-Y])([^A-Z]*)/g, (_, command, values) => {
      const cut = (value, index) => (command === "V" || index % 2 ? cutY : cutX)(value);
      return command + numbersIn(values).map(cut).map(Math.round).join(" ");
    });
    return shapeOf(outline, window);
  });
}

function shapesOf(node, outer) {
  const { kind, attributes, children } = node;
  const place = transformed(outer, attributes.transform);
  const { d, x1, y1, x2, y2 } = attributes;
  if (kind === "g") return children.flatMap((child) => shapesOf(child, place));
  if (kind === "path") return d ? [shapeOf(d, place)] : [];
  if (kind === "rect") return rectangle(place, attributes);
  if (kind === "line") return [stroke(place, [x1, y1, x2, y2].map(Number))];
  if (kind === "svg") return stretched(place, node);
  // A "text" element holds a character that the font lacks.
  throw new Error(children[0]?.value ?? kind);
}

/** A formula as pieces, between which a line may break. Shapes are `[outline, scaleX, scaleY, x, y]` from the baseline. */
export function piecesOf(container) {
  const pieces = [];
  for (const { kind, attributes, children } of container.children) {
    if (kind === "svg") {
      const [left, top, width, height] = numbersIn(attributes.viewBox ?? "");
      const shapes = children.flatMap((child) => shapesOf(child, moved(UNMOVED, -left, 0)));
      if (!(width < MAX_SIZE && height < MAX_SIZE)) throw new Error("too large");
      const [above, below] = [-top, top + height].map(Math.ceil);
      pieces.push({ width: Math.max(1, Math.ceil(width)), above, below, shapes });
    } else if (pieces.length) {
      pieces.at(-1).width += BREAK_GAPS[attributes.size] ?? BREAK_GAPS.at(-1);
    }
  }
  if (pieces.flatMap(({ shapes }) => shapes).length > MAX_SHAPES) throw new Error("too large");
  return pieces;
}
