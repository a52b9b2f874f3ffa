import X from "lucide-react-native/icons/x";
import { Body, Column, Detail, IconButton, Row } from "../kit";

/** Someone on a short list. With `onRemove`, a button called `removeLabel` takes them off it. */
export const PersonLine = ({ name, detail, removeLabel, onRemove, disabled }) => (
  <Row>
    <Column grow gap="none">
      <Body>{name}</Body>
      {detail ? <Detail>{detail}</Detail> : null}
    </Column>
    {onRemove ? (
      <IconButton label={removeLabel} icon={X} disabled={disabled} onPress={onRemove} />
    ) : null}
  </Row>
);
