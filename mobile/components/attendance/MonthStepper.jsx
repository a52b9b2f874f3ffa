import { addMonths } from "../../../rules/attendance/days.js";
import { formatMonth } from "../../services/attendance/formats";
import { schoolToday } from "../../services/formats";
import { Stepper } from "../kit";

export const thisMonth = () => schoolToday().slice(0, 7);

export const MonthStepper = ({ month, onChange }) => (
  <Stepper
    label={formatMonth(month)}
    isLast={month >= thisMonth()}
    onStep={(step) => onChange(addMonths(month, step))}
  />
);
