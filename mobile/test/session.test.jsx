import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { HOUR } from "../../rules/schoolTime.js";
import { signOut } from "../services/api/auth";
import { get } from "../services/api/client";
import { exchange, http } from "../services/api/transport";
import { useSession } from "../stores/session";
import { openApp, PASSCODE, signInAs, withRealSchool } from "./support/app";

const school = withRealSchool();

test("a student signs in by number, and the refresh token goes to the keychain alone", async () => {
  await openApp();
  fireEvent.changeText(
    await screen.findByLabelText("Email or student number"),
    school.student.studentNumber,
  );
  fireEvent.changeText(screen.getByLabelText("Passcode"), PASSCODE);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText("Hello, Alya Ramadhani · 8A")).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Exams" })).toBeOnTheScreen();

  const refreshToken = await getItemAsync("refreshToken");
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(refreshToken).toBeTruthy();
  expect(stored).not.toContain(refreshToken);
  expect(stored).not.toContain(useSession.getState().accessToken);

  await signOut();
  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
  expect(await getItemAsync("refreshToken")).toBeNull();
});

test("requests that meet an expired token share one refresh", async () => {
  await signInAs(school.student);
  await school.advance(HOUR);
  const sent = jest.spyOn(http, "request");
  const profiles = await Promise.all([get("/me"), get("/me"), get("/me")]);
  expect(profiles.map(({ name }) => name)).toEqual(Array(3).fill("Alya Ramadhani"));
  expect(sent.mock.calls.filter(([{ url }]) => url === "/auth/refresh")).toHaveLength(1);
  sent.mockRestore();
});

test("a lost connection signs nobody out, but the server's refusal does", async () => {
  await signInAs(school.student);
  await school.advance(HOUR);
  await school.stop();
  await expect(get("/me")).rejects.toMatchObject({ isOffline: true });
  expect(useSession.getState().profile).not.toBeNull();

  await school.start();
  await exchange({
    method: "POST",
    url: "/auth/logout",
    data: { refreshToken: await getItemAsync("refreshToken") },
  });
  await expect(get("/me")).rejects.toThrow();
  expect(useSession.getState().profile).toBeNull();
});

test("a sign-out made with no connection still ends the session", async () => {
  await signInAs(school.student);
  const refreshToken = await getItemAsync("refreshToken");
  await school.stop();
  await signOut();
  await school.start();
  await signInAs(school.teacher);
  await expect(
    exchange({ method: "POST", url: "/auth/refresh", data: { refreshToken } }),
  ).rejects.toMatchObject({ status: 401 });
});
