const everyoneStays = {
  may: ["admin"],
  prepare: ({ classA, classB }) => ({
    body: { classes: [classA, classB].map(({ id, name }) => ({ classId: id, to: name })) },
  }),
};

export const rows = {
  "POST /promotions/preview": everyoneStays,
  "POST /promotions": everyoneStays,
};
