export { writeBackup } from "./backup.js";
export { recordSuccess } from "./daily.js";
export { restoreBackup } from "./restore.js";
