import { useQuery } from "@tanstack/react-query";
import { backupStatus } from "../../../services/api/admin";
import { BackupNotice, backupState } from "../../admin/BackupNotice";

export const roles = ["admin"];
export const order = 4;

/** Nobody opens the backup page to learn that backups have stopped. */
export default function BackupWarning() {
  const { data: status } = useQuery(backupStatus());
  if (!status || !["failed", "overdue"].includes(backupState(status))) return null;
  return <BackupNotice links status={status} />;
}
