import { formulasIn, hasArabic, partsOf, spokenOf } from "../../../rules/richText.js";
import { Body } from "../kit";
import { useTypesetting } from "./useTypesetting";

export const needsTypesetting = (text) => hasArabic(text) || formulasIn([text]).length > 0;

const PlainText = ({ text, ...body }) => (
  <Body selectable={false} {...body}>
    {spokenOf(partsOf(text))}
  </Body>
);

function LoadingTypesetText(props) {
  const { TypesetText, arabicFont } = useTypesetting([props.text]);
  return TypesetText ? (
    <TypesetText arabicFont={arabicFont} {...props} />
  ) : (
    <PlainText {...props} />
  );
}

/** A teacher's words in a question, an option or a passage, with their formulas and Arabic. */
export const RichText = (props) =>
  needsTypesetting(props.text) ? <LoadingTypesetText {...props} /> : <PlainText {...props} />;
