import RenderHTML, { TNodeChildrenRenderer } from "@native-html/render";
import { Link } from "expo-router";
import { FONT_FILES } from "../../constants/fonts";
import { color, font, space, textSize, width } from "../../constants/tokens";

/** A real link on the web, so that a keyboard can follow it. */
function Anchor({ tnode, style }) {
  const words = <TNodeChildrenRenderer tnode={tnode} />;
  if (!tnode.attributes.href) return words;
  return (
    <Link href={tnode.attributes.href} target="_blank" rel="noreferrer" style={style}>
      {words}
    </Link>
  );
}

const bold = { fontFamily: font.bold, fontWeight: "normal" };
const heading = {
  fontFamily: font.display,
  fontWeight: "normal",
  color: color.navy,
  marginTop: space.md,
  marginBottom: 0,
};
const block = { marginTop: space.sm, marginBottom: space.sm };

// Constant, because the renderer rebuilds its engine whenever one of these changes.
const LOOK = {
  contentWidth: width.reading,
  systemFonts: Object.keys(FONT_FILES),
  renderers: { a: Anchor },
  defaultTextProps: { selectable: true },
  baseStyle: {
    fontFamily: font.body,
    fontSize: textSize.md,
    lineHeight: textSize.xl,
    color: color.ink,
  },
  tagsStyles: {
    p: block,
    ul: block,
    ol: block,
    b: bold,
    strong: bold,
    h2: { ...heading, fontSize: textSize.xl },
    h3: { ...heading, fontSize: textSize.lg },
    a: { color: color.navy, textDecorationColor: color.navy },
    blockquote: {
      ...block,
      marginLeft: 0,
      paddingLeft: space.md,
      borderLeftWidth: space.xs,
      borderLeftColor: color.sky,
    },
  },
};

/** `html` has been made safe by the server. */
export const ArticleBody = ({ html }) => <RenderHTML source={{ html }} {...LOOK} />;
