import { StyleSheet, View } from "react-native";
import { color, outlined, size, space } from "../../constants/tokens";
import { Column, Row } from "./Layout";
import { Heading } from "./Typography";

/** A boxed title joined to an outlined frame. `actions` stand at the title's right. */
export const Panel = ({ title, actions, children, style, ...view }) => (
  <View style={[styles.frame, style]} {...view}>
    {title ? (
      <Row between style={styles.titleBox}>
        <Heading role="heading" aria-level={2}>
          {title}
        </Heading>
        {actions ? <Row gap="none">{actions}</Row> : null}
      </Row>
    ) : null}
    <Column style={styles.content}>{children}</Column>
  </View>
);

const styles = StyleSheet.create({
  frame: outlined,
  titleBox: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    backgroundColor: color.navyTint,
    borderBottomWidth: size.outline,
    borderColor: color.navy,
  },
  content: { padding: space.md },
});
