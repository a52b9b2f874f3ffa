import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { color, size } from "../../constants/tokens";
import { Column, Detail } from "../kit";
import { OptionRow, QuestionStem } from "../questions/QuestionSheet";
import { RichText } from "../questions/RichText";

/** A question as a student sees it, with its key or model answer added. */
export function KeyedQuestion({ question }) {
  const { t } = useTranslation();
  const tick = (
    <Check color={color.green} size={size.icon} role="img" aria-label={t("questions.key")} />
  );
  return (
    <Column gap="sm">
      <QuestionStem question={question} />
      {question.options.map((_, index) => {
        const isKey = index === question.correctIndex;
        return (
          <OptionRow
            key={index}
            question={question}
            index={index}
            isChosen={isKey}
            mark={isKey && tick}
          />
        );
      })}
      {question.modelAnswer ? (
        <Column gap="xs">
          <Detail bold>{t("builder.modelAnswer")}</Detail>
          <RichText text={question.modelAnswer} />
        </Column>
      ) : null}
    </Column>
  );
}
