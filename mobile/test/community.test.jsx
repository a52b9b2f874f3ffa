import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { PushGateway } from "../services/pushGateway";
import { useConnection } from "../services/socket";
import { openApp, PASSCODE, signInAs, withRealSchool } from "./support/app";

const school = withRealSchool();

const announce = (title, body = "Isi") =>
  school.call("admin", "post", "/info", { kind: "announcement", title, body });
const untilLive = () => waitFor(() => expect(useConnection.getState().isLive).toBe(true));
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function announceUntilHeard(title) {
  const heard = jest.fn();
  const stopHearing = PushGateway.onNotification(heard);
  await announce(title);
  await waitFor(() => expect(heard).toHaveBeenCalled());
  stopHearing();
}

test("no notice shows on the exam runner's path, and one that came there shows afterwards", async () => {
  await signInAs(school.student);
  openApp("/me");
  await untilLive();
  await announce("Sebelum");
  await screen.findByText("Announcement: Sebelum");
  await act(async () => router.push("/attempts/00000000-0000-4000-8000-000000000000"));
  await act(() => announceUntilHeard("Selama"));
  expect(screen.queryByText(/^Announcement: /)).toBeNull();
  await act(async () => router.back());
  expect(await screen.findByText("Announcement: Selama")).toBeOnTheScreen();
});

test("a notice opens its announcement, and a toggle silences the next", async () => {
  await signInAs(school.staff);
  openApp("/me");
  await screen.findByText("Notifications");
  await untilLive();
  await announce("Libur", "Sekolah **tutup**, lihat https://sekolah.example");
  await press("button", "Announcement: Libur");
  expect(await screen.findByText("tutup")).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: "https://sekolah.example" })).toBeOnTheScreen();

  await press("button", "Back");
  await press("checkbox", "Announcements");
  await announceUntilHeard("Upacara");
  await press("tab", "Home");
  await screen.findByText("Upacara");
  expect(screen.queryByText("Announcement: Upacara")).toBeNull();
});

test("a like reaches the server", async () => {
  const { id } = await school.call("teacher", "post", "/posts", {
    category: "activity",
    text: "Kerja bakti",
  });
  await signInAs(school.student);
  openApp("/social");
  await press("checkbox", "0 likes");
  expect(await screen.findByRole("checkbox", { name: "1 like" })).toBeChecked();
  await waitFor(async () =>
    expect((await school.call("teacher", "get", `/posts/${id}`)).likeCount).toBe(1),
  );
});

test("Curhat keeps unsent typing in memory, and nothing on the phone", async () => {
  const passcode = { currentPasscode: PASSCODE, passcode: "pilihan-sendiri" };
  await signInAs(school.otherStudent);
  openApp("/curhat");
  await type("Current passcode", passcode.currentPasscode);
  await type("New passcode", passcode.passcode);
  await type("New passcode again", passcode.passcode);
  await press("button", "Save passcode");
  await press("button", "New consultation");
  await type("Topic", "Topik 7f3a91");
  await type("What would you like to talk about?", "Cerita 7f3a91");
  await press("button", "Back");
  await press("button", "New consultation");
  await screen.findByDisplayValue("Cerita 7f3a91");
  await press("button", "Send");
  await type("Write a message", "Belum dikirim 7f3a91");
  await screen.findByText("Cerita 7f3a91");

  await untilLive();
  await announce("Sesudahnya");
  await waitFor(async () => expect(await AsyncStorage.getItem("reads")).toContain("Sesudahnya"));
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).not.toMatch(/7f3a91|curhat/);
});
