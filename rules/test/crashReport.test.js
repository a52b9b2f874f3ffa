import fc from "fast-check";
import { expect, test } from "vitest";
import { crashReportOf } from "../crashReport.js";

const WHO = { role: "student", system: "web" };

test("no text in an event's message, context or stray frames is in its report", () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) => {
      const text = `${before} Alya-rahasia ${after}`;
      const frames = [
        { filename: text, function: "rahasia" },
        { filename: `https://a.example/${text}/main.jsbundle`, function: text, vars: { text } },
      ];
      const event = {
        ...Object.fromEntries(
          [
            "message",
            "transaction",
            "user",
            "request",
            "extra",
            "tags",
            "contexts",
            "breadcrumbs",
          ].map((name) => [name, { text }]),
        ),
        exception: {
          values: [
            {
              type: text,
              value: text,
              mechanism: { type: text, data: { text } },
              stacktrace: { frames },
            },
          ],
        },
      };
      expect(JSON.stringify(crashReportOf(event, WHO))).not.toContain("rahasia");
    }),
  );
});

test.each([
  [
    `https://portal.example/_expo/static/js/web/[id]-${"a1".repeat(16)}.js`,
    `[id]-${"a1".repeat(16)}.js`,
  ],
  ["address at index.android.bundle", "index.android.bundle"],
  ["/var/containers/Bundle/Application/1F/Portal.app/main.jsbundle", "main.jsbundle"],
])("a frame in %s is kept", (filename, script) => {
  const place = { function: "PostCard", lineno: 1, colno: 204 };
  const event = {
    exception: {
      values: [{ type: "TypeError", stacktrace: { frames: [{ filename, ...place }] } }],
    },
  };
  expect(crashReportOf(event, WHO).exception.values).toMatchObject([
    { type: "TypeError", stacktrace: { frames: [{ filename: `app:///${script}`, ...place }] } },
  ]);
});
