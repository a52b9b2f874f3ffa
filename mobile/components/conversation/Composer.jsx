import { useFormikContext } from "formik";
import Send from "lucide-react-native/icons/send";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size } from "../../constants/tokens";
import { Column, IconButton, Notice, Row, TextBox } from "../kit";
import { RememberedForm } from "./RememberedForm";

function Line({ label }) {
  const { t } = useTranslation();
  const { values, errors, status, isSubmitting, setFieldValue, submitForm } = useFormikContext();
  const problem = errors.text ?? status?.refusal.message;
  return (
    <>
      {problem ? <Notice tone="bad" message={problem} /> : null}
      <Row>
        <Column grow>
          <TextBox
            label={label}
            placeholder={label}
            lines={1}
            autoComplete="off"
            // The box is emptied once the text is stored, which would lose anything typed meanwhile.
            readOnly={isSubmitting}
            value={values.text}
            onChangeText={(text) => setFieldValue("text", text)}
            isInvalid={Boolean(errors.text)}
            style={styles.box}
          />
        </Column>
        <IconButton
          label={t("timeline.send")}
          icon={Send}
          disabled={isSubmitting || !values.text.trim()}
          onPress={submitForm}
        />
      </Row>
    </>
  );
}

/** The box under a conversation. `send` gets `{ text, requestId }`. */
export const Composer = ({ label, ...form }) => (
  <RememberedForm key={form.name} blank={{ text: "" }} {...form}>
    <Line label={label} />
  </RememberedForm>
);

const styles = StyleSheet.create({ box: { maxHeight: size.control * 3 } });
