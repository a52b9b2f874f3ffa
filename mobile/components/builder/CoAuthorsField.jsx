import { useQuery } from "@tanstack/react-query";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { directory } from "../../services/api/school";
import { useProfile } from "../../stores/session";
import { bound, namedOptions, Select } from "../form";
import { Body, Column, IconButton, Row } from "../kit";

function CoAuthors({ label, value, onChange }) {
  const { t } = useTranslation();
  const { id: ownId } = useProfile();
  const { data: teachers = [] } = useQuery(directory({ role: "teacher" }));
  const others = teachers.filter(({ id }) => id !== ownId && !value.includes(id));
  return (
    <Column gap="xs">
      {teachers
        .filter(({ id }) => value.includes(id))
        .map(({ id, name }) => (
          <Row key={id} between>
            <Body>{name}</Body>
            <IconButton
              label={t("builder.removePerson", { name })}
              icon={X}
              onPress={() => onChange(value.filter((other) => other !== id))}
            />
          </Row>
        ))}
      <Select
        label={label}
        none={t("builder.addCoAuthor")}
        options={namedOptions(others)}
        value={null}
        onChange={(id) => id && onChange([...value, id])}
      />
    </Column>
  );
}

export const CoAuthorsField = bound(CoAuthors);
