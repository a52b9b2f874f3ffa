import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { questionInput } from "../../../../rules/inputs/exams.js";
import { useSettled } from "../../../hooks/useSettled";
import { earlierQuestionPages } from "../../../services/api/questions";
import { allSubjects } from "../../../services/api/school";
import { namedOptions, Select } from "../../form";
import { Button, Column, Dialog, Empty, Loaded, SearchBox } from "../../kit";
import { AddFooter } from "../AddFooter";
import { EarlierQuestion } from "./EarlierQuestion";

/** Searches the teacher's earlier questions. Those chosen stay chosen from one search to the next. */
export function ReuseDialog({ examId, subjectId: examSubjectId, room, onAdd, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [subjectId, setSubjectId] = useState(examSubjectId);
  const [chosen, setChosen] = useState([]);
  const search = useSettled(typed.trim()) || undefined;
  const subjects = useQuery(allSubjects());
  const query = useInfiniteQuery({
    ...earlierQuestionPages({ search, subjectId: subjectId ?? undefined, exceptExamId: examId }),
    placeholderData: keepPreviousData,
  });
  const choose = (question, isChosen) =>
    setChosen(isChosen ? [...chosen, question] : chosen.filter(({ id }) => id !== question.id));

  function list({ pages }) {
    const questions = pages.flatMap(({ items }) => items);
    if (!questions.length)
      return <Empty message={t(search || subjectId ? "common.noMatch" : "questions.noEarlier")} />;
    return questions.map((question) => (
      <EarlierQuestion
        key={question.id}
        question={question}
        isChosen={chosen.some(({ id }) => id === question.id)}
        onChoose={choose}
      />
    ));
  }

  const add = () => onAdd(chosen.map((question) => questionInput.parse(question)));
  return (
    <Dialog
      wide
      title={t("questions.reuse")}
      footer={<AddFooter count={chosen.length} room={room} onAdd={add} onClose={onClose} />}
      onClose={onClose}
    >
      <Column gap="sm">
        <SearchBox value={typed} onChangeText={setTyped} />
        <Select
          label={t("questions.fromSubject")}
          none={t("questions.everySubject")}
          options={namedOptions(subjects.data)}
          value={subjectId}
          onChange={setSubjectId}
        />
        <Loaded query={query}>{list}</Loaded>
        {query.hasNextPage ? (
          <Button
            small
            look="outlined"
            label={t("common.loadMore")}
            busy={query.isFetching}
            onPress={() => query.fetchNextPage()}
          />
        ) : null}
      </Column>
    </Dialog>
  );
}
