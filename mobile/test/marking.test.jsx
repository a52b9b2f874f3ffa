import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { signOut } from "../services/api/auth";
import { sendMarks, useUnsentMarks } from "../stores/unsentMarks";
import { openApp, signInAs, withRealSchool } from "./support/app";

const school = withRealSchool();

test("a mark given offline outlasts a sign-out, and is sent by its own teacher alone", async () => {
  const exam = await school.publishExam({
    questions: [{ kind: "essay", text: "Jelaskan fotosintesis.", points: 100 }],
  });
  const attempt = await school.call("student", "post", `/exams/${exam.id}/attempts`, {
    accessToken: exam.accessToken,
  });
  const answers = [{ questionId: exam.questions[0].id, text: "Daun mengolah cahaya", seq: 1 }];
  await school.call("student", "post", `/attempts/${attempt.id}/submit`, { answers });
  const storedScore = async () =>
    (await school.call("teacher", "get", `/exams/${exam.id}/attempts`)).items[0].score;

  await signInAs(school.teacher);
  const app = await openApp(`/portal/exams/${exam.id}/marking`);
  await screen.findByText("Daun mengolah cahaya");
  await school.stop();
  fireEvent.changeText(screen.getByLabelText("Points (0–100)"), "87,5");
  fireEvent.press(screen.getByRole("button", { name: "Save and next" }));
  await screen.findByText(/^1 mark is kept on this device/);
  expect(await AsyncStorage.getItem("unsentMarks")).toContain('"points":87.5');
  app.unmount();
  await signOut();

  await school.start();
  await signInAs(school.otherTeacher);
  await sendMarks();
  expect(Object.values(useUnsentMarks.getState())).toMatchObject([{ refusal: null }]);
  expect(await storedScore()).toBeNull();
  await signOut();

  await signInAs(school.teacher);
  await openApp(`/portal/exams/${exam.id}/gradebook`);
  await screen.findByText("Not published");
  expect(await storedScore()).toBe(87.5);
  await waitFor(() => expect(useUnsentMarks.getState()).toEqual({}));
});
