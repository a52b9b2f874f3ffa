import { useQueries } from "@tanstack/react-query";
import { directory } from "../../services/api/school";
import { namedOptions, SelectField } from "../form";

/** The directory counts counselors as teachers. */
export const useEmployees = () =>
  useQueries({ queries: ["teacher", "staff", "admin"].map((role) => directory({ role })) }).flatMap(
    ({ data }) => data ?? [],
  );

/** Chooses a member of staff, or nobody, which `none` words. */
export const EmployeeField = (field) => (
  <SelectField name="profileId" options={namedOptions(useEmployees())} {...field} />
);
