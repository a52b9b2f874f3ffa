import moment from "moment";
import { formatDate, inSchoolTime } from "../formats";

export const formatMonth = (month) => inSchoolTime(`${month}-01`).format("MMMM YYYY");

export const formatDates = ({ fromDate, toDate }) =>
  [...new Set([fromDate, toDate])].map((date) => (date ? formatDate(date) : "…")).join(" – ");

/** Monday is 1 and Sunday is 7. */
export const weekdayName = (weekday) => moment.weekdaysShort(weekday % 7);

export const weekdayOptions = () =>
  [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: weekdayName(value) }));
