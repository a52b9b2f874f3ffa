import { color, space } from "../../constants/tokens";
import { inputFrame, inputText } from "../kit/TextBox";

/** The kit's input look, for the browser's own controls. */
export const domInputStyle = (isInvalid) => ({
  ...inputFrame,
  ...inputText,
  borderStyle: "solid",
  borderColor: isInvalid ? color.red : color.navy,
  boxSizing: "border-box",
  width: "100%",
  minWidth: 0,
  paddingLeft: space.sm,
  paddingRight: space.xs,
});
