import { MEMBERS } from "../../../test/support/actors.js";
import { POST } from "./support.js";

const studentsPost =
  (body) =>
  async ({ student }) => ({ params: await student.post("/posts", POST), body });

const classmatesComment =
  (body) =>
  async ({ student, classmate }) => {
    const post = await student.post("/posts", POST);
    return { params: await classmate.post(`/posts/${post.id}/comments`, { text: "Hebat" }), body };
  };

export const rows = {
  "GET /posts": { may: MEMBERS },
  "POST /posts": { may: MEMBERS, prepare: () => ({ body: POST }) },
  "GET /posts/:id": { may: MEMBERS, prepare: studentsPost() },
  "PUT /posts/:id": { may: ["student"], prepare: studentsPost({ ...POST, text: "Diubah" }) },
  "DELETE /posts/:id": { may: ["student", "admin"], prepare: studentsPost() },
  "PUT /posts/:id/like": { may: MEMBERS, prepare: studentsPost() },
  "DELETE /posts/:id/like": { may: MEMBERS, prepare: studentsPost() },
  "GET /posts/:id/comments": { may: MEMBERS, prepare: studentsPost() },
  "POST /posts/:id/comments": { may: MEMBERS, prepare: studentsPost({ text: "Hebat" }) },
  "POST /posts/:id/read": { may: ["student"], prepare: studentsPost() },
  "PUT /comments/:id": { may: ["classmate"], prepare: classmatesComment({ text: "Diubah" }) },
  "DELETE /comments/:id": { may: ["classmate", "admin"], prepare: classmatesComment() },
  "POST /posts/:id/reports": { may: MEMBERS, prepare: studentsPost({ reason: "Kasar" }) },
  "GET /moderation/posts": { may: ["admin"] },
  "POST /posts/:id/restore": { may: ["admin"], prepare: studentsPost() },
};
