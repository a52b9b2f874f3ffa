export { findClashes } from "../../../rules/timetable.js";
export { clashRefusal } from "./clashes.js";
export { addSlots, readSlots, removeSlots } from "./slots.js";
