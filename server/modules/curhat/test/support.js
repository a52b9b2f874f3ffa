export const THREAD = { topic: "Teman sekelas", text: "Saya ingin bercerita" };

/** As if each of these people had chosen the passcode that they already have. */
export const withOwnPasscodes = (school, ...people) =>
  school.db
    .updateTable("accounts")
    .set({ passcodeIssued: false })
    .where(
      "id",
      "in",
      people.map(({ authId }) => authId),
    )
    .execute();

export async function grantAudit(school, admin) {
  await school.db
    .updateTable("profiles")
    .set({ canAudit: true })
    .where("id", "=", admin.id)
    .execute();
  school.platform.callers.forget([admin.id]);
}
