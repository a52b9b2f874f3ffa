import { useFormikContext } from "formik";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { blankQuestion, moved } from "../../rules/questionEdits.js";
import { confirm } from "../components/kit";
import { newId } from "../services/ids";
import { useLatest } from "./useLatest";

const withNewId = (question) => ({ ...question, id: newId() });

/** What can be done to the builder's questions, by id. `actions` never changes, so rows can be memoised. */
export function useQuestionActions() {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const [openId, setOpenId] = useState(null);
  const current = useLatest(() => values.questions);

  const actions = useMemo(() => {
    const store = (questions) => setFieldValue("questions", questions);
    const indexOf = (id) => current().findIndex((question) => question.id === id);
    function insert(question, index) {
      const added = withNewId(question);
      store([...current().slice(0, index), added, ...current().slice(index)]);
      setOpenId(added.id);
    }
    return {
      open: setOpenId,
      add: (kind) => insert(blankQuestion(kind, current()), current().length),
      append: (questions) => store([...current(), ...questions.map(withNewId)]),
      duplicate: (id) => insert(current()[indexOf(id)], indexOf(id) + 1),
      replace: (edited) =>
        store(current().map((question) => (question.id === edited.id ? edited : question))),
      move: (id, step) => store(moved(current(), indexOf(id), indexOf(id) + step)),
      async remove(id) {
        const title = t("builder.deleteQuestion", { number: indexOf(id) + 1 });
        if (!(await confirm({ title, action: t("common.delete"), tone: "bad" }))) return;
        store(current().filter((question) => question.id !== id));
      },
    };
  }, [current, setFieldValue, t]);

  return { openId, actions };
}
