import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { startReceiver } from "../../server/modules/crashes/test/receiver.cjs";
import { startSentry } from "../services/sentry";
import { useSession } from "../stores/session";

test("an uncaught error on a phone is reported with its place and the role, and none of its words", async () => {
  const receiver = await startReceiver();
  const phonesOwnHandler = jest.fn();
  global.ErrorUtils.setGlobalHandler(phonesOwnHandler);
  useSession.setState({ profile: { id: "1", name: "Alya Ramadhani", role: "student" } });
  startSentry(receiver.dsn);

  const error = new TypeError("Alya wrote rahasia");
  error.stack = `TypeError: ${error.message}\n    at rahasia (Alya)\n    at Chat (address at index.android.bundle:1:2048)`;
  global.ErrorUtils.getGlobalHandler()(error, true);
  await waitFor(() => expect(receiver.events).toHaveLength(1));
  receiver.close();

  const [{ level, tags, contexts, exception }] = receiver.events;
  expect([level, tags, contexts]).toEqual([
    "fatal",
    { role: "student" },
    { os: { name: Platform.OS } },
  ]);
  expect(exception.values[0].stacktrace.frames).toMatchObject([{ function: "Chat", colno: 2048 }]);
  expect(receiver.requests.join()).not.toMatch(/Alya|rahasia/);
  expect(phonesOwnHandler).toHaveBeenCalledWith(error, true);
});
