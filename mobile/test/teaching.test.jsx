import { fireEvent, screen } from "@testing-library/react-native";
import { openApp, signInAs, withRealSchool } from "./support/app";

const school = withRealSchool();

test("a roll call that fails offline keeps its marks, and saves once the server is back", async () => {
  const slot = await school.call("admin", "post", "/schedule-slots", {
    classId: school.classA.id,
    subjectId: school.subject.id,
    teacherId: school.teacher.id,
    weekday: 1,
    start: "07:30",
    end: "09:00",
  });
  await signInAs(school.teacher);
  await openApp();
  fireEvent.press(await screen.findByText("1 roll call not taken"));
  const sick = await screen.findByRole("checkbox", { name: "Alya Ramadhani: Sick" });
  fireEvent.press(sick);

  await school.stop();
  fireEvent.press(screen.getByText("Save the roll call"));
  await screen.findAllByText(/^No connection/);
  expect(sick).toBeChecked();

  await school.start();
  fireEvent.press(screen.getByText("Save the roll call"));
  await screen.findByText("Nothing is waiting for you");
  const roll = await school.call("teacher", "get", `/lessons/${slot.id}_2031-03-03/roll-call`);
  expect(roll.students).toMatchObject([{ mark: "sakit" }]);
});
