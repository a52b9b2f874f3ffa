import Svg, { Circle, Path } from "react-native-svg";
import { color } from "../../constants/tokens";

/** A seedling that grows from an open book. */
export const Emblem = ({ diameter }) => (
  <Svg width={diameter} height={diameter} viewBox="0 0 100 100" aria-hidden>
    <Circle cx={50} cy={50} r={47} fill={color.cream} stroke={color.navy} strokeWidth={6} />
    <Path
      d="M50 74C42 67 32 66 22 67V49C32 48 42 50 50 57C58 50 68 48 78 49V67C68 66 58 67 50 74Z"
      fill={color.navy}
    />
    <Path
      d="M50 48C41 47 35 41 34 31C44 31 50 37 50 48C50 33 56 24 68 22C68 36 62 46 50 48Z"
      fill={color.sky}
    />
  </Svg>
);
