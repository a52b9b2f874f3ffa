import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { allClasses, directory } from "../../services/api/school";
import { Select } from "../form";

/** Every class and teacher, as options whose `filter` picks out their lessons. */
export function useTimetableOwners(enabled = true) {
  const { t } = useTranslation();
  const classes = useQuery({ ...allClasses(), enabled });
  const teachers = useQuery({ ...directory({ role: "teacher" }), enabled });
  return [
    ...(classes.data ?? []).map(({ id, name, homeroomTeacherId }) => ({
      value: id,
      label: t("teaching.classNamed", { name }),
      filter: { classId: id },
      homeroomTeacherId,
    })),
    ...((classes.data && teachers.data) ?? []).map(({ id, name }) => ({
      value: id,
      label: name,
      filter: { teacherId: id },
    })),
  ];
}

export function OwnerSelect({ owners, ...select }) {
  const { t } = useTranslation();
  return <Select label={t("teaching.whose")} options={owners} {...select} />;
}
