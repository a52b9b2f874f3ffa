import { EVERYONE } from "../../../test/support/actors.js";

export const rows = { "GET /crash-reporting": { may: EVERYONE } };
