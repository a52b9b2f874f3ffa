export const rows = {
  "GET /backups": { may: ["admin"] },
  "POST /backups": { may: ["admin"] },
};
