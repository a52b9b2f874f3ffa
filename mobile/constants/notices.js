import { CURHAT_ROLES } from "../../rules/community.js";
import { ROLES } from "../../rules/roles.js";

/** Who gets each kind of notice, and which reads it makes out of date. */
export const NOTICE_KINDS = {
  exam: { roles: ["student"], outdates: ["/exams"] },
  grade: { roles: ["student"], outdates: ["/grades", "/exams"] },
  announcement: { roles: ROLES, outdates: ["/info"] },
  comment: { roles: ROLES, outdates: ["/posts"] },
  curhat: { roles: CURHAT_ROLES, outdates: ["/curhat/status"] },
};
