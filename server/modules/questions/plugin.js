import { z } from "zod";
import { FORMULAS_A_REQUEST, MAX_FORMULA_LENGTH } from "../../../rules/richText.js";
import { TEACHING_ROLES } from "../../../rules/roles.js";
import { bankRoutes } from "./bankRoutes.js";
import { exportRoutes } from "./exportRoutes.js";
import { formulaSheet, sheetOf } from "./formulas/drawings.js";
import { importRoutes } from "./importRoutes.js";

export function mount(route, platform) {
  importRoutes(route);
  exportRoutes(route, platform);
  bankRoutes(route, platform);
  route(
    "POST /formulas",
    {
      summary: "Typeset TeX formulas as outlines. Stores nothing",
      allow: [...TEACHING_ROLES, "student"],
      body: z.object({
        formulas: z.array(z.string().max(MAX_FORMULA_LENGTH * 2)).max(FORMULAS_A_REQUEST),
      }),
      reply: formulaSheet,
    },
    ({ body }) => sheetOf(body.formulas),
  );
}
