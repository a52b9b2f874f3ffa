import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { outlined } from "../../constants/tokens";
import { IconButton } from "./Button";
import { Row } from "./Layout";
import { Heading } from "./Typography";

/** Pages through months, weeks or questions. `onStep` gets −1 or 1. */
export function Stepper({ label, onStep, isFirst, isLast }) {
  const { t } = useTranslation();
  return (
    <Row between style={outlined}>
      <IconButton
        label={t("common.previous")}
        icon={ChevronLeft}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <Heading center aria-live="polite">
        {label}
      </Heading>
      <IconButton
        label={t("common.next")}
        icon={ChevronRight}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
