import { put } from "./client";

export const setOwnAvatar = (avatarUrl) => put("/me/avatar", { avatarUrl });

export const changeOwnPasscode = ({ currentPasscode, passcode }) =>
  put("/me/passcode", { currentPasscode, passcode });
