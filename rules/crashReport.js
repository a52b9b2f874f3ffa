const ERROR_TYPE = /^[A-Za-z]{0,40}(Error|Exception)$/;
const FUNCTION_NAME = /^[\w$.<>]{1,80}$/;
const OWN_SCRIPT = /([\w[\]()+-]+-[0-9a-f]{32}\.js|index\.android\.bundle|main\.jsbundle)$/;

/** Lines of an error's message can be mistaken for frames, so only those in the app's scripts count. */
function safeFrames(frames = []) {
  return frames.flatMap(({ filename = "", function: name = "", lineno, colno }) => {
    const script = OWN_SCRIPT.exec(filename.slice(-120))?.[1];
    if (!script) return [];
    const safeName = FUNCTION_NAME.test(name) ? name : "?";
    return [{ filename: `app:///${script}`, function: safeName, lineno, colno, in_app: true }];
  });
}

/**
 * All that leaves the device of a Sentry event. It is built anew and not cleaned, so whatever a later
 * SDK adds stays behind. An error's message may quote anyone's words, and is never sent.
 */
export function crashReportOf(event, { role, system }) {
  const { event_id, timestamp, level, platform, release, environment, exception } = event;
  const values = (exception?.values ?? []).map(({ type = "", stacktrace, mechanism }) => ({
    type: ERROR_TYPE.test(type) ? type : "Error",
    stacktrace: { frames: safeFrames(stacktrace?.frames) },
    mechanism: { type: "generic", handled: mechanism?.handled !== false },
  }));
  return {
    ...{ event_id, timestamp, level, platform, release, environment },
    exception: { values },
    tags: { role: role ?? "signed_out" },
    contexts: { os: { name: system } },
  };
}
