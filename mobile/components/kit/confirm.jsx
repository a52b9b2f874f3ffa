import { useState } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { Button, ButtonRow } from "./Button";
import { Dialog } from "./Dialog";
import { TextBox } from "./TextBox";

const useQuestion = create(() => ({ question: null }));

/**
 * Asks `{ title, message, action, tone? }`, and resolves to false or true. With `asks` (a label) it
 * also needs a line of text, which may start as `suggested`, and resolves to that text in place of true.
 */
export const confirm = (question) =>
  new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));

function Question({ title, message, action, tone = "warn", asks, suggested = "", resolve }) {
  const { t } = useTranslation();
  const [text, setText] = useState(suggested);
  const outcome = asks ? text.trim() : true;
  function answer(value) {
    useQuestion.setState({ question: null });
    resolve(value);
  }
  return (
    <Dialog title={title} message={message} tone={tone} onClose={() => answer(false)}>
      {asks ? (
        <TextBox
          label={asks}
          placeholder={asks}
          maxLength={300}
          value={text}
          onChangeText={setText}
        />
      ) : null}
      <ButtonRow>
        <Button look="outlined" label={t("common.cancel")} onPress={() => answer(false)} />
        <Button
          look={tone === "bad" ? "danger" : "filled"}
          label={action}
          disabled={!outcome}
          onPress={() => answer(outcome)}
        />
      </ButtonRow>
    </Dialog>
  );
}

export function ConfirmHost() {
  const question = useQuestion((state) => state.question);
  return question && <Question {...question} />;
}
