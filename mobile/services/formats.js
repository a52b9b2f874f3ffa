import moment from "moment";
import { dateOf, TIME_ZONES } from "../../rules/schoolTime.js";
import { useSession } from "../stores/session";
import { serverNow } from "./serverClock";

export const schoolZone = () => useSession.getState().school.timeZone;

/** An instant, or a YYYY-MM-DD date, in the school's zone whatever the device's. */
export function inSchoolTime(value) {
  const { offsetMin } = TIME_ZONES[schoolZone()];
  const isDateAlone = typeof value === "string" && value.length <= 10;
  return moment.utc(value).utcOffset(offsetMin, isDateAlone);
}

export const schoolToday = () => dateOf(serverNow(), schoolZone());
export const zoneLabel = () => TIME_ZONES[schoolZone()].label;

export const formatTime = (value) => inSchoolTime(value).format("HH:mm");
export const formatDate = (value) => inSchoolTime(value).format("D MMM YYYY");
export const formatDay = (value) => inSchoolTime(value).format("dddd, D MMMM YYYY");
export const formatDateTime = (value) => inSchoolTime(value).format("ddd D MMM, HH:mm");

export function formatPeriod(from, to) {
  const isOneDay = inSchoolTime(from).isSame(inSchoolTime(to), "day");
  return isOneDay
    ? `${formatDateTime(from)}–${formatTime(to)}`
    : `${formatDateTime(from)} – ${formatDateTime(to)}`;
}

/** With a decimal comma in Indonesian. No value shows as a dash, which is not zero. */
export function formatNumber(value) {
  if (value === null || value === undefined) return "–";
  return useSession.getState().language === "id" ? String(value).replace(".", ",") : String(value);
}
