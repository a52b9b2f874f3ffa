import { Body } from "../kit";

/** A teacher's words in a question, an option or a passage. */
export const RichText = ({ text, ...body }) => (
  <Body selectable={false} {...body}>
    {text}
  </Body>
);
