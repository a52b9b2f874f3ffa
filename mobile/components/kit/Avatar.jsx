import { StyleSheet, View } from "react-native";
import { color, outlined, radius, size } from "../../constants/tokens";
import { Picture } from "./Picture";
import { Heading } from "./Typography";

const initialsOf = (name) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();

export const Avatar = ({ name, url, diameter = size.target }) => (
  <View aria-hidden style={[styles.ring, { width: diameter, height: diameter }]}>
    {url ? (
      <Picture url={url} label={name} style={styles.photo} />
    ) : (
      <Heading allowFontScaling={false} style={{ fontSize: diameter * 0.45 }}>
        {initialsOf(name)}
      </Heading>
    )}
  </View>
);

const styles = StyleSheet.create({
  ring: {
    ...outlined,
    borderRadius: radius.round,
    backgroundColor: color.navyTint,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  photo: { width: "100%", height: "100%" },
});
