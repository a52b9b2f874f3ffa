import { DEFAULT_TIME_ZONE } from "../../../rules/schoolTime.js";
import { readSetting, writeSetting } from "../../platform/settings.js";

const UNNAMED = { name: "Portal Sekolah", timeZone: DEFAULT_TIME_ZONE, logoUrl: null };

export const readSchool = async (db) => ({ ...UNNAMED, ...(await readSetting(db, "school")) });

export const writeSchool = (db, school) => writeSetting(db, "school", school);
