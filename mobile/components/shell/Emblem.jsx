import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { mediaKeyOf } from "../../../rules/media.js";
import { SERVER_URL } from "../../config";
import { color, outlined, radius } from "../../constants/tokens";
import { useSchool } from "../../stores/session";

/** A seedling that grows from an open book. */
const Seedling = ({ diameter }) => (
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

/** The school's logo, or the app's own emblem where there is none or it cannot be loaded. */
export function Emblem({ diameter }) {
  const { logoUrl } = useSchool();
  const [failedUrl, setFailedUrl] = useState(null);
  if (!logoUrl || logoUrl === failedUrl) return <Seedling diameter={diameter} />;
  return (
    <View aria-hidden style={[styles.ring, { width: diameter, height: diameter }]}>
      <Image
        source={{ uri: `${SERVER_URL}/api/school/logo/${mediaKeyOf(logoUrl)}` }}
        resizeMode="contain"
        onError={() => setFailedUrl(logoUrl)}
        style={styles.logo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...outlined,
    borderRadius: radius.round,
    backgroundColor: color.white,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  // Small enough for a square logo's corners to stay within the ring.
  logo: { width: "72%", height: "72%" },
});
