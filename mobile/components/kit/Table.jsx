import { isValidElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { color, outlined, size, space } from "../../constants/tokens";
import { Detail } from "./Typography";

const COLUMN_WIDTH = 96;

function Cell({ column, isHead, children }) {
  const frame = {
    width: column.width ?? COLUMN_WIDTH,
    flexGrow: column.grow ? 1 : 0,
    alignItems: column.numeric ? "flex-end" : "flex-start",
  };
  return (
    <View role={isHead ? "columnheader" : "cell"} style={[styles.cell, frame]}>
      {isValidElement(children) ? (
        children
      ) : (
        <Detail bold={isHead} style={isHead ? styles.headText : styles.text}>
          {children}
        </Detail>
      )}
    </View>
  );
}

/**
 * For a class or so of rows. `columns` are `{ title, cell(row, index), width?, grow?, numeric? }`.
 * It scrolls sideways when the columns need more than the screen has.
 */
export function Table({ label, columns, rows, keyOf = (row) => row.id }) {
  const minWidth = columns.reduce((sum, { width = COLUMN_WIDTH }) => sum + width, 0);
  return (
    <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.fill}>
      <View role="table" aria-label={label} style={[styles.fill, { width: minWidth }]}>
        <View role="row" style={[styles.row, styles.head]}>
          {columns.map((column, index) => (
            <Cell key={index} column={column} isHead>
              {column.title}
            </Cell>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={keyOf(row, rowIndex)} role="row" style={styles.row}>
            {columns.map((column, index) => (
              <Cell key={index} column={column}>
                {column.cell(row, rowIndex)}
              </Cell>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { ...outlined, flexGrow: 0, backgroundColor: color.paper },
  fill: { flexGrow: 1 },
  row: { flexDirection: "row", borderBottomWidth: size.line, borderColor: color.rule },
  head: {
    backgroundColor: color.navyTint,
    borderBottomWidth: size.outline,
    borderColor: color.navy,
  },
  cell: {
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRightWidth: size.line,
    borderColor: color.rule,
  },
  headText: { color: color.navy },
  text: { color: color.ink },
});
