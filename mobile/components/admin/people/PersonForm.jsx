import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { newProfileInput } from "../../../../rules/inputs/accounts.js";
import { ROLES } from "../../../../rules/roles.js";
import { addPerson, changePerson } from "../../../services/api/admin";
import { allClasses } from "../../../services/api/school";
import { goBack } from "../../../services/navigation";
import {
  CheckField,
  ChipsField,
  Form,
  namedOptions,
  SelectField,
  SubmitButton,
  TextField,
} from "../../form";
import { Notice, Panel } from "../../kit";

const BLANK = {
  name: "",
  role: "student",
  email: "",
  studentNumber: "",
  employeeNumber: "",
  classId: null,
  canAudit: false,
};

/** Fields that the role hides are sent empty. */
function toBody({ name, role, email, studentNumber, employeeNumber, classId, canAudit }) {
  const hidden =
    role === "student" ? { employeeNumber: null } : { studentNumber: null, classId: null };
  return {
    name,
    role,
    email,
    studentNumber,
    employeeNumber,
    classId,
    canAudit: canAudit && role === "admin",
    ...hidden,
  };
}

function PupilFields() {
  const { t } = useTranslation();
  const classes = useQuery(allClasses());
  return (
    <>
      <TextField
        name="studentNumber"
        label={t("people.fields.studentNumber")}
        hint={t("people.studentNumberHint")}
        autoCapitalize="none"
      />
      <SelectField
        name="classId"
        label={t("common.class")}
        none={t("admin.none")}
        options={namedOptions(classes.data)}
      />
    </>
  );
}

/** Adds someone, or with `person` edits them. */
export function PersonForm({ person }) {
  const { t } = useTranslation();
  const roles = ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }));
  return (
    <Panel title={person?.name ?? t("people.newPerson")}>
      <Form
        draftName={person ? undefined : "newPerson"}
        initialValues={person ?? BLANK}
        schema={newProfileInput}
        toBody={toBody}
        onSubmit={(body) => (person ? changePerson(person.id, body) : addPerson(body))}
        onSaved={({ id }) => (person ? goBack : router.replace)(`/admin/people/${id}`)}
      >
        {({ values: { role } }) => (
          <>
            <TextField name="name" label={t("common.name")} />
            <ChipsField name="role" label={t("people.fields.role")} options={roles} />
            {person && role !== person.role ? (
              <Notice tone="warn" message={t("people.roleWarning")} />
            ) : null}
            {role === "student" ? (
              <PupilFields />
            ) : (
              <TextField
                name="employeeNumber"
                label={t("people.fields.employeeNumber")}
                hint={t("people.employeeNumberHint")}
                autoCapitalize="none"
              />
            )}
            <TextField
              name="email"
              label={t("accounts.email")}
              hint={t("people.emailHint")}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
            />
            {person && role === "admin" ? (
              <CheckField
                name="canAudit"
                label={t("people.fields.canAudit")}
                hint={t("people.auditHint")}
              />
            ) : null}
            <SubmitButton />
          </>
        )}
      </Form>
    </Panel>
  );
}
