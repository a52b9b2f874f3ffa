import { ScrollView, StyleSheet } from "react-native";
import { size } from "../../constants/tokens";

/** A class's worth of rows in a dialog, which scroll so that its buttons stay in view. */
export const NameList = ({ children }) => (
  <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0} style={styles.list}>
    {children}
  </ScrollView>
);

// Half a row shows that there is more.
const styles = StyleSheet.create({ list: { maxHeight: 4.5 * size.target } });
