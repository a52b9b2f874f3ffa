import Download from "lucide-react-native/icons/download";
import Printer from "lucide-react-native/icons/printer";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size, space } from "../../constants/tokens";
import { useWrite } from "../../hooks/useWrite";
import { downloadSheet } from "../../services/api/grading";
import { formatNumber } from "../../services/formats";
import { html, printReport, signaturesOf, tableOf } from "../../services/reports";
import { useProfile } from "../../stores/session";
import { Button, ButtonRow, Detail, Table, Tap } from "../kit";

const SHAPES = {
  name: { width: 148, grow: true },
  score: { width: 64, numeric: true },
  status: { width: 112 },
  result: { width: 136 },
  className: { width: 72 },
  number: { width: 132 },
  average: { width: 84, numeric: true },
  work: { width: 124 },
};
const PORTRAIT_COLUMNS = 8;

const wordsOf = (cell) => (typeof cell === "string" ? cell : formatNumber(cell));

function Cell({ value, href, tone, bold }) {
  const words = (
    <Detail bold={bold} tone={tone ?? (href && "info")} style={href && styles.linkText}>
      {wordsOf(value)}
    </Detail>
  );
  return href ? (
    <Tap href={href} style={styles.link}>
      {words}
    </Tap>
  ) : (
    words
  );
}

/**
 * Draws one of rules/gradebookTables.js. `lookOf(row, column)` and `headLookOf(column)` take indexes,
 * and may give a cell an `href`, a `tone` or `bold`.
 */
export function GradeTable({ label, table, lookOf, headLookOf }) {
  const drawn = (value, look = {}) =>
    look.href || look.tone || look.bold ? <Cell value={value} {...look} /> : wordsOf(value);
  const columns = table.keys.map((key, column) => ({
    ...(SHAPES[key] ?? { numeric: true }),
    title: drawn(table.headings[column], headLookOf?.(column)),
    cell: (cells, row) =>
      drawn(
        cells[column],
        cells === table.footer ? { bold: true, tone: "info" } : lookOf(row, column),
      ),
  }));
  return (
    <Table
      label={label}
      columns={columns}
      rows={[...table.rows, table.footer]}
      keyOf={(_, row) => row}
    />
  );
}

/** `sheet` is the `{ path, params }` of the same table as a spreadsheet. */
export function ExportButtons({ title, subtitle, table, sheet }) {
  const { t } = useTranslation();
  const { name } = useProfile();
  const download = useWrite(() => downloadSheet({ ...sheet, name: title }), { refreshes: false });
  const print = useWrite(
    () => {
      const rows = [...table.rows, table.footer].map((cells) => cells.map(wordsOf));
      const signers = [{ title: t("grading.subjectTeacher"), name }];
      return printReport({
        title,
        subtitle,
        landscape: table.keys.length > PORTRAIT_COLUMNS,
        body: html`${tableOf(table.headings, rows)}${signaturesOf(signers)}`,
        style: "tbody tr:last-child { font-weight: bold; } th { overflow-wrap: anywhere; }",
      });
    },
    { refreshes: false },
  );
  return (
    <ButtonRow>
      <Button
        small
        look="outlined"
        icon={Download}
        label={t("common.download")}
        busy={download.isPending}
        onPress={download.mutate}
      />
      <Button
        small
        look="outlined"
        icon={Printer}
        label={t("common.print")}
        onPress={print.mutate}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.target,
    marginVertical: -space.xs,
    paddingVertical: space.xs,
    minWidth: size.target,
    maxWidth: "100%",
    justifyContent: "center",
  },
  linkText: { textDecorationLine: "underline" },
});
