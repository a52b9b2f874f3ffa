import { TIME_ZONES } from "../../rules/schoolTime.js";

export const TIME_ZONE_OPTIONS = Object.entries(TIME_ZONES).map(([value, { label }]) => ({
  value,
  label: `${label} (${value})`,
}));
