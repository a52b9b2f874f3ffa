export const rows = {
  "GET /audit-log": { may: ["admin"] },
  "GET /profiles/:id/export": { may: ["admin"], prepare: ({ student }) => ({ params: student }) },
  "POST /profiles/:id/erasure": {
    may: ["admin"],
    async prepare(school) {
      const { id } = await school.add("student");
      return { params: await school.admin.patch(`/profiles/${id}`, { active: false }) };
    },
  },
};
