import { signInNameOf } from "../../../rules/loginCards.js";
import { OperatorError } from "../../platform/operatorError.js";
import { changeRegister } from "../school/index.js";
import { changeProfile } from "./changes.js";
import { issuePasscode } from "./loginCards.js";
import { inventPasscode } from "./passcodes.js";
import { selectProfiles } from "./profiles.js";

function chooseAdmin(admins, name) {
  if (!admins.length)
    throw new OperatorError(
      "This school has no admin yet. Start the server for a link to create one.",
    );
  const meant = admins.filter((admin) =>
    name ? [admin.email, admin.employeeNumber].includes(name.toLowerCase()) : admin.active,
  );
  if (meant.length === 1) return meant[0];
  throw new OperatorError(`Name one of the admins: ${admins.map(signInNameOf).join(", ")}`);
}

/** Gives an admin a new passcode. `name` can be left out where there is one admin. */
export async function recoverAdmin(db, name, now) {
  const { passcode, passcodeHash } = await inventPasscode();
  return changeRegister(db, async (trx) => {
    const admins = await selectProfiles(trx)
      .where("role", "=", "admin")
      .where("erasedAt", "is", null)
      .execute();
    const admin = chooseAdmin(admins, name);
    await changeProfile(trx, { now }, admin.id, { active: true });
    await issuePasscode(trx, { now }, admin, passcodeHash);
    return { name: admin.name, signInName: signInNameOf(admin), passcode };
  });
}
