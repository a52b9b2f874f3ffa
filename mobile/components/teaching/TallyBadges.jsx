import { useTranslation } from "react-i18next";
import { ROLL_COLUMNS } from "../../../rules/rollRecap.js";
import { Badge } from "../kit";
import { MARK_TONES } from "./wording";

/** A badge for each of `marks` that occurs in a tally. */
export function TallyBadges({ tally, marks = ROLL_COLUMNS }) {
  const { t } = useTranslation();
  return marks
    .filter((mark) => tally[mark])
    .map((mark) => (
      <Badge
        key={mark}
        tone={MARK_TONES[mark]}
        label={`${t(`teaching.headings.${mark}`)} ${tally[mark]}`}
      />
    ));
}
