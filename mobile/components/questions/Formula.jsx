import { useQuery } from "@tanstack/react-query";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { FORMULA_SCALE, pathsOf } from "../../../rules/richText.js";
import { color, textSize } from "../../constants/tokens";
import { formulaDrawing } from "../../services/api/formulas";
import { Body } from "../kit";

// In thousandths of the formula's em: how far the middle of a line of Arimo lies above its baseline.
const MIDLINE = 347 / FORMULA_SCALE;
const MARGIN = 80;

/** Padded to reach equally far above and below the line's middle, so that centring it aligns the baselines. */
function Piece({ piece, outlines, label }) {
  const { fontScale } = useWindowDimensions();
  const reach = Math.max(piece.above - MIDLINE, piece.below + MIDLINE) + MARGIN;
  const [width, height] = [piece.width, reach * 2];
  const pixels = (length) => (length / 1000) * textSize.md * FORMULA_SCALE * fontScale;
  return (
    <View
      {...(label ? { role: "img", "aria-label": label } : { "aria-hidden": true })}
      style={[styles.piece, { width: pixels(width), height: pixels(height) }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${-MIDLINE - reach} ${width} ${height}`}
        style={styles.drawing}
      >
        {pathsOf(piece, outlines).map((path, index) => (
          <Path key={index} fill={color.ink} {...path} />
        ))}
      </Svg>
    </View>
  );
}

/** A formula as the server drew it. Until then, or if it could not, the TeX stands in its place. */
export function Formula({ tex }) {
  const { data: drawing } = useQuery(formulaDrawing(tex));
  if (!drawing?.pieces.length) return <Body tone={drawing?.problem ? "bad" : "quiet"}>{tex}</Body>;
  return drawing.pieces.map((piece, index) => (
    <Piece key={index} piece={piece} outlines={drawing.outlines} label={index ? undefined : tex} />
  ));
}

const styles = StyleSheet.create({
  piece: { maxWidth: "100%" },
  drawing: { overflow: "visible" },
});
