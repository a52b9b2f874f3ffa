import { randomUUID } from "node:crypto";
import { z } from "zod";
import { REPORTS_TO_HIDE } from "../../../rules/community.js";
import { timestamp } from "../../../rules/inputs/fields.js";
import { reportInput } from "../../../rules/inputs/timeline.js";
import { ROLES } from "../../../rules/roles.js";
import { audit } from "../../platform/audit.js";
import { groupedBy, isAmong } from "../../platform/database/queries.js";
import { listOf, pageQuery, readPage } from "../../platform/http/paging.js";
import { insertOnce } from "../../platform/http/requestIds.js";
import { DONE } from "../../platform/http/routes.js";
import { changePost, describePost, postReply, selectPosts, withLockedPost } from "./posts.js";

const reportReply = z.object({
  id: z.string(),
  postId: z.string(),
  reporterId: z.string(),
  reporterName: z.string(),
  reason: z.string(),
  createdAt: timestamp,
});

async function addReport(trx, post, { caller, body, now }) {
  const report = {
    id: randomUUID(),
    postId: post.id,
    reporterId: caller.id,
    ...body,
    createdAt: now,
  };
  if (!(await insertOnce(trx, "reports", report))) return;
  const reportCount = post.reportCount + 1;
  await changePost(trx, post.id, {
    reportCount,
    hidden: post.hidden || reportCount >= REPORTS_TO_HIDE,
  });
}

/** The reports stay, so that the same people cannot hide it again. */
async function restorePost(trx, post, request) {
  if (!post.reportCount) return;
  await trx.updateTable("reports").set({ dismissed: true }).where("postId", "=", post.id).execute();
  await changePost(trx, post.id, { reportCount: 0, hidden: false });
  await audit(trx, request, { action: "post.restored", personId: post.authorId });
}

async function listReported(db, { caller, query }) {
  const page = await readPage(
    selectPosts(db, caller).where("reportCount", ">", 0),
    query,
    ["reportCount", "posts.createdAt", "posts.id"],
    "desc",
  );
  const reports = await db
    .selectFrom("reports")
    .innerJoin("profiles", "profiles.id", "reporterId")
    .selectAll("reports")
    .select("name as reporterName")
    .where(
      isAmong(
        "postId",
        page.items.map(({ id }) => id),
      ),
    )
    .where("dismissed", "=", false)
    .orderBy("reports.createdAt")
    .execute();
  const byPost = groupedBy(reports, "postId");
  const items = page.items.map((post) => ({
    ...describePost(post, caller),
    reports: byPost.get(post.id) ?? [],
  }));
  return { ...page, items };
}

export function reportRoutes(route, { db }) {
  const onPost = (change) => (request) =>
    withLockedPost(db, request.caller, request.params.id, (trx, post) =>
      change(trx, post, request),
    );

  route(
    "POST /posts/:id/reports",
    {
      summary: "Report a post. Each person counts once",
      allow: ROLES,
      body: reportInput,
      reply: DONE,
    },
    onPost(addReport),
  );

  route(
    "GET /moderation/posts",
    {
      summary: "Posts with unanswered reports, the most reported first",
      allow: ["admin"],
      query: pageQuery.omit({ search: true }),
      reply: listOf(postReply.extend({ reports: z.array(reportReply) })),
    },
    (request) => listReported(db, request),
  );

  route(
    "POST /posts/:id/restore",
    { summary: "Dismiss a post's reports and show it again", allow: ["admin"], reply: DONE },
    onPost(restorePost),
  );
}
