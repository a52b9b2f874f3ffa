import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, Detail, Dialog, Notice, Row } from "../../kit";
import { AddFooter } from "../AddFooter";
import { ImportedQuestion } from "./ImportedQuestion";
import { SkippedText } from "./SkippedText";

const PAGE_SIZE = 20;

/** The second step: every question as it was read, to check, fix and choose before any is added. */
export function ImportPreview({ importing, room, onClose }) {
  const { t } = useTranslation();
  const { preview, items, change, adding, startOver } = importing;
  const troubled = items.filter(({ problems }) => problems.length);
  const [filter, setFilter] = useState(troubled.length ? "troubled" : "all");
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const listed = filter === "all" ? items : troubled;
  const leftOut = items.filter(({ isTaken }) => !isTaken).map(({ number }) => number);
  const footer = (
    <>
      {adding.error ? <Notice tone="bad" message={adding.error.message} /> : null}
      {leftOut.length ? (
        <Detail tone="warn" role="status" numberOfLines={2}>
          {t("questions.leftOut", { count: leftOut.length, numbers: leftOut.join(", ") })}
        </Detail>
      ) : null}
      <AddFooter
        count={items.length - leftOut.length}
        room={room}
        busy={adding.isPending}
        onAdd={() => adding.mutate()}
        onClose={onClose}
      />
    </>
  );
  return (
    <Dialog wide title={t("questions.checkImport")} footer={footer} onClose={onClose}>
      <Row between>
        <Detail>
          {t("questions.found", {
            count: items.length,
            source: preview.name ?? t("questions.pastedText"),
          })}
        </Detail>
        <Button
          small
          look="outlined"
          label={t("questions.startOver")}
          disabled={adding.isPending}
          onPress={startOver}
        />
      </Row>
      {troubled.length ? (
        <Chips
          label={t("questions.show")}
          value={filter}
          onChange={setFilter}
          options={[
            { value: "troubled", label: `${t("questions.toCheck")} (${troubled.length})` },
            { value: "all", label: `${t("common.all")} (${items.length})` },
          ]}
        />
      ) : null}
      {preview.problems.map(({ message }, index) => (
        <Notice key={index} tone="warn" message={message} />
      ))}
      <SkippedText lines={preview.skipped} pictures={preview.skippedPictures} />
      {listed.slice(0, shownCount).map((item) => (
        <ImportedQuestion key={item.id} item={item} onChange={change} />
      ))}
      {listed.length > shownCount ? (
        <Button
          small
          look="outlined"
          label={t("common.loadMore")}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      ) : null}
    </Dialog>
  );
}
