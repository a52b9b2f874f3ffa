import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { commentInput } from "../../../rules/inputs/timeline.js";
import { color, size, space } from "../../constants/tokens";
import { deleteComment, replaceComment } from "../../services/api/timeline";
import { Form, SubmitButton, TextField } from "../form";
import { Body, Button, Column, Dialog, Row } from "../kit";
import { Byline } from "./Byline";
import { WritingControls } from "./WritingControls";

function EditDialog({ comment, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t("timeline.comment.edit")} onClose={onClose}>
      <Form
        initialValues={{ text: comment.text }}
        schema={commentInput}
        onSubmit={(body) => replaceComment(comment.id, body)}
        onSaved={onClose}
      >
        <TextField name="text" label={t("timeline.comment.label")} lines={4} />
        <SubmitButton />
      </Form>
      <Button look="outlined" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}

export function CommentRow({ comment }) {
  const [isEditing, setEditing] = useState(false);
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="none">
        <Column grow>
          <Byline of={comment} />
        </Column>
        <WritingControls
          of={comment}
          noun="comment"
          onEdit={() => setEditing(true)}
          remove={deleteComment}
        />
      </Row>
      <Body>{comment.text}</Body>
      {isEditing ? <EditDialog comment={comment} onClose={() => setEditing(false)} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderBottomWidth: size.line, borderColor: color.rule },
});
