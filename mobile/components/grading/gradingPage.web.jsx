import { lazy } from "react";

/** These pages share much, so they load as one script, and only for someone who opens one. */
export function gradingPage(name) {
  const Page = lazy(async () => ({ default: (await import("./pages"))[name] }));
  return function GradingPage() {
    return <Page />;
  };
}
