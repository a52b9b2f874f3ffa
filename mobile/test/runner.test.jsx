import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { HOUR } from "../../rules/schoolTime.js";
import { signOut } from "../services/api/auth";
import { get } from "../services/api/client";
import { openApp, signInAs, withRealSchool } from "./support/app";
import { withPhone } from "./support/phone";

jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  addScreenshotListener: jest.fn(),
}));

const school = withRealSchool();
const phone = withPhone();

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

const attemptOf = async (exam) =>
  (await school.call("teacher", "get", `/exams/${exam.id}/attempts`)).items[0];

const serverHas = (exam, facts) =>
  waitFor(async () => expect(await attemptOf(exam)).toMatchObject(facts));

async function sit(changes) {
  const exam = await school.publishExam(changes);
  await signInAs(school.student);
  openApp(`/exams/${exam.id}`);
  fireEvent.changeText(await screen.findByLabelText("Exam token"), exam.accessToken);
  await press("Start");
  await screen.findByText("Question 1 of 2");
  return exam;
}

test("the runner's own dialogs and the back button neither leave it nor count", async () => {
  const exam = await sit();
  await press(/4/, "radio");
  await press("All questions");
  await press("Finish");
  await screen.findByText("1 question is unanswered");
  // On Android a Modal takes the focus, just as the notification shade does.
  expect(screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible)).toEqual([]);
  await press("Keep working");
  if (Platform.OS === "android") expect(phone.back()).toContain(true);
  await press("Next");
  await press("Finish");
  await press("Submit");
  await screen.findByText("Your answers are submitted");
  expect(await attemptOf(exam)).toMatchObject({ score: 50, violations: 0 });
});

test("violations made offline lock the runner on the device, and arrive after the answers", async () => {
  const exam = await sit({ maxViolations: 2 });
  await school.stop();
  await press(/4/, "radio");
  await screen.findByText("Offline – answers saved on device");
  phone.screenshot();
  await screen.findByText("Screenshot. 1 more violation locks the exam");
  phone.background();
  await screen.findByText("Exam locked");
  phone.active();
  expect(screen.queryByText("2 + 2 = …")).toBeNull();
  await school.start();
  await serverHas(exam, { state: "locked", violations: 2, answered: 1 });
  await school.call("teacher", "post", `/exams/${exam.id}/close`, {});
  await school.settle();
  await screen.findByText(/Your answers are submitted/);
});

test("unsent answers outlast a sign-out and the deadline, and go only as their own account", async () => {
  const exam = await sit();
  await school.stop();
  await press(/4/, "radio");
  await screen.findByText("1 unsent");
  await signOut();
  await screen.findByRole("button", { name: "Sign in" });
  await school.start();
  await school.advance(HOUR);
  await signInAs(school.otherStudent);
  await screen.findByText("No exams coming up");
  await signOut();
  await signInAs(school.student);
  const { id } = await attemptOf(exam);
  await waitFor(async () =>
    expect(await get(`/attempts/${id}/result`)).toMatchObject({ keptAside: 1, violations: 0 }),
  );
});
