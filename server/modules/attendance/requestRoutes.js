import { z } from "zod";
import { decisionInput, requestInput } from "../../../rules/inputs/attendance.js";
import { EMPLOYEE_ROLES } from "../../../rules/roles.js";
import { contains } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { announceChange } from "./people.js";
import { requestReply } from "./replies.js";
import { decideRequest, fileRequest, selectRequests, withdrawRequest } from "./requests.js";

const PATH = "/attendance/requests";

export function requestRoutes(route, { db, realtime }) {
  const announced = (work) => async (call) => {
    const request = await db.transaction().execute((trx) => work(trx, call));
    announceChange(realtime, request.profileId);
    return request;
  };

  route(
    `GET ${PATH}`,
    {
      summary:
        "One's own requests or, for an admin who asks for `everyone`, all of them. Newest first",
      allow: EMPLOYEE_ROLES,
      query: pageQuery.extend({
        status: requestReply.shape.status.optional(),
        everyone: z.stringbool().default(false),
      }),
      reply: listOf(requestReply),
    },
    ({ caller, query }) => {
      const requests = selectRequests(db)
        .$if(!query.everyone || caller.role !== "admin", (all) =>
          all.where("profileId", "=", caller.id),
        )
        .$if(Boolean(query.status), (all) => all.where("status", "=", query.status))
        .$if(Boolean(query.search), (all) => all.where(contains("name", query.search)));
      return readPage(requests, query, ["request.createdAt", "request.id"], "desc");
    },
  );

  route(
    `POST ${PATH}`,
    {
      summary: "Ask for leave, early leave or a correction",
      allow: EMPLOYEE_ROLES,
      body: requestInput,
      reply: requestReply,
    },
    announced(fileRequest),
  );

  route(
    `DELETE ${PATH}/:id`,
    { summary: "Withdraw one's own undecided request", allow: EMPLOYEE_ROLES, reply: requestReply },
    announced(withdrawRequest),
  );

  route(
    `POST ${PATH}/:id/decision`,
    {
      summary: "Approve or reject a request",
      allow: ["admin"],
      body: decisionInput,
      reply: requestReply,
    },
    announced(decideRequest),
  );
}
