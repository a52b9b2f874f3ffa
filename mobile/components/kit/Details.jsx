import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { color, size, space } from "../../constants/tokens";
import { Row } from "./Layout";
import { Body } from "./Typography";

/** `rows` are `[label, value]` pairs. A row that is false is skipped. */
export const Details = ({ rows }) => (
  <View>
    {rows.filter(Boolean).map(([label, value]) => (
      <Row key={label} top style={styles.row}>
        <Body bold tone="info" style={styles.label}>
          {label}
        </Body>
        <View style={styles.value}>
          {isValidElement(value) ? value : <Body>{value ?? "–"}</Body>}
        </View>
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderBottomWidth: size.line, borderColor: color.rule },
  label: { width: "40%", flexShrink: 0 },
  value: { flex: 1, alignItems: "flex-start" },
});
