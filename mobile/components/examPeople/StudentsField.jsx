import { useState } from "react";
import { useTranslation } from "react-i18next";
import { bound, Check } from "../form";
import { Button, Column, Detail, SearchBox } from "../kit";

const ROWS_SHOWN = 8;
// Ticking more than this at once is far likelier a slip than a wish.
const ROOMFUL = 50;

/** Ticks students from `candidates`, however many. Those ticked stay in view while the search changes. */
function StudentPicker({ candidates, value, onChange }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const labelOf = ({ name, className }) => (className ? `${name} · ${className}` : name);
  const ticked = new Set(value);
  const matches = candidates.filter((student) =>
    labelOf(student).toLowerCase().includes(search.trim().toLowerCase()),
  );
  const first = new Set(matches.slice(0, ROWS_SHOWN));
  const shown = candidates.filter((student) => first.has(student) || ticked.has(student.studentId));
  const unticked = matches.map(({ studentId }) => studentId).filter((id) => !ticked.has(id));
  const hidden = matches.filter((student) => !shown.includes(student)).length;

  return (
    <Column gap="xs">
      {candidates.length > ROWS_SHOWN && <SearchBox value={search} onChangeText={setSearch} />}
      <Column gap="none">
        {shown.map((student) => (
          <Check
            key={student.studentId}
            label={labelOf(student)}
            value={ticked.has(student.studentId)}
            onChange={(isOn) =>
              onChange(
                isOn
                  ? [...value, student.studentId]
                  : value.filter((id) => id !== student.studentId),
              )
            }
          />
        ))}
      </Column>
      {matches.length ? null : (
        <Detail>{t(candidates.length ? "common.noMatch" : "examPeople.noCandidates")}</Detail>
      )}
      {hidden > 0 && <Detail>{t("examPeople.more", { number: hidden })}</Detail>}
      {unticked.length > 1 && matches.length <= ROOMFUL && (
        <Button
          small
          look="outlined"
          label={t("examPeople.tickAll", { number: matches.length })}
          onPress={() => onChange([...value, ...unticked])}
        />
      )}
    </Column>
  );
}

export const StudentsField = bound(StudentPicker);
