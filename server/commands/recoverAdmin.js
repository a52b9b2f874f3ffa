async function recover(name) {
  const { systemClock } = await import("../platform/clock.js");
  const { withSchool } = await import("../platform/storage.js");
  const { recoverAdmin } = await import("../modules/accounts/index.js");
  const card = await withSchool((db) => recoverAdmin(db, name, systemClock.now()));
  console.log(
    `${card.name} can now sign in as ${card.signInName} with the passcode ${card.passcode}`,
  );
  console.log("Choose a new one under Me after signing in.");
}

export function register(program) {
  program
    .command("recover-admin")
    .argument("[email]", "which admin, if there are several")
    .description("give an admin who is locked out a new passcode")
    .action(recover);
}
