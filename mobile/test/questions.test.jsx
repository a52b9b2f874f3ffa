import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { QuestionSheet } from "../components/questions/QuestionSheet";
import { usePaperTypesetting } from "../components/questions/useTypesetting";
import { queryClient } from "../services/queryCache";
import { openApp, signInAs, withRealSchool } from "./support/app";

const school = withRealSchool();

function Paper({ attempt }) {
  usePaperTypesetting(attempt);
  return <QuestionSheet question={attempt.questions[0]} />;
}

test("formulas are drawn from what came with the paper, and Arabic reads from the right in its font", async () => {
  const formulas = await school.call("teacher", "post", "/formulas", {
    formulas: ["\\frac{1}{2}"],
  });
  const questions = [{ kind: "choice", text: "Arti $\\frac{1}{2}$ adalah", options: ["نِصْفٌ"] }];
  // Nobody is signed in, so the server would refuse to draw anything.
  render(
    <QueryClientProvider client={queryClient}>
      <Paper attempt={{ questions, formulas }} />
    </QueryClientProvider>,
  );
  const drawing = await screen.findByLabelText("\\frac{1}{2}");
  expect(drawing.findAllByType("RNSVGPath")).toHaveLength(3);
  expect(screen.getByText("\u200Fنِصْفٌ")).toHaveStyle({ textAlign: "right" });
  await waitFor(() =>
    expect(screen.getByText("نِصْفٌ")).toHaveStyle({ fontFamily: "NotoNaskhArabic" }),
  );
});

test("a teacher pastes questions into the builder on a phone", async () => {
  await signInAs(school.teacher);
  await openApp("/portal/exams/new/edit");
  fireEvent.press(await screen.findByRole("button", { name: "Import questions" }));
  fireEvent.changeText(
    screen.getByLabelText("Or paste the questions"),
    "1. Satu?\nA. x\nB. y\nKunci: B\n2. Dua?\nA. x\nB. y",
  );
  fireEvent.press(screen.getByRole("button", { name: "Read the text" }));
  expect(await screen.findByText("No key was found")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Add 1 question" }));
  expect(await screen.findByText("Key B")).toBeOnTheScreen();
});
