import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Column, Detail, Notice } from "../../kit";

/** What a file holds besides its questions, so that nothing goes missing unseen. */
export function SkippedText({ lines, pictures }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const toggle = (
    <Button
      small
      look="outlined"
      label={t(isOpen ? "questions.hide" : "questions.show")}
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
    />
  );
  if (!lines.length && !pictures) return null;
  return (
    <Column gap="xs">
      {pictures ? <Notice message={t("questions.skippedPictures", { count: pictures })} /> : null}
      {lines.length ? (
        <Notice message={t("questions.skipped", { count: lines.length })} action={toggle} />
      ) : null}
      {isOpen ? <Detail selectable>{lines.join("\n")}</Detail> : null}
    </Column>
  );
}
