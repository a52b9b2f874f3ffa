import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useWrite } from "../../hooks/useWrite";
import { setProctors } from "../../services/api/proctoring";
import { directory } from "../../services/api/school";
import { refreshReads } from "../../services/queryCache";
import { namedOptions, Select } from "../form";
import { Detail, Loaded, Panel } from "../kit";
import { PersonLine } from "./PersonLine";

export function ProctorsPanel({ exam }) {
  const { t } = useTranslation();
  const query = useQuery(directory({ role: "teacher" }));
  const write = useWrite((ids) => setProctors(exam.id, ids), {
    done: t("common.saved"),
    refreshes: false,
    // Awaited, so that the next change starts from this one's list.
    onSuccess: () => refreshReads(`/exams/${exam.id}`),
  });
  const { proctorIds } = exam;
  const mayChange = exam.duty !== "proctor";
  const onDuty = [exam.createdBy, ...exam.coAuthorIds, ...proctorIds];

  return (
    <Panel title={t("examPeople.proctors")}>
      <Detail>{t("examPeople.proctorsHint")}</Detail>
      <Loaded query={query} rows={1}>
        {(teachers) => (
          <>
            {teachers
              .filter(({ id }) => proctorIds.includes(id))
              .map(({ id, name }) => (
                <PersonLine
                  key={id}
                  name={name}
                  removeLabel={t("builder.removePerson", { name })}
                  disabled={write.isPending}
                  onRemove={
                    mayChange && (() => write.mutate(proctorIds.filter((other) => other !== id)))
                  }
                />
              ))}
            {mayChange ? (
              <Select
                label={t("examPeople.addProctor")}
                none={t("examPeople.addProctor")}
                options={namedOptions(teachers.filter(({ id }) => !onDuty.includes(id)))}
                value={null}
                disabled={write.isPending}
                onChange={(id) => id && write.mutate([...proctorIds, id])}
              />
            ) : null}
          </>
        )}
      </Loaded>
    </Panel>
  );
}
