import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { translator } from "../locales";
import { useSession } from "../stores/session";
import { settleSignOut } from "./api/auth";
import { newId } from "./ids";
import { forgetLocalFiles } from "./localFiles";
// Loaded at the start, so that it sees every script that the page fetches.
import "./offlineShell";
import { forgetReads } from "./queryCache";
import { followSleep } from "./serverClock";
import { followAccount, sendUnsentWork } from "./sitting";
import { closeSocket, openSocket, socket } from "./socket";

function followSession(session, before) {
  if (session.language !== before.language) translator.changeLanguage(session.language);
  if (session.profile?.id === before.profile?.id) return;
  if (before.profile) {
    closeSocket();
    forgetReads();
    forgetLocalFiles();
  }
  followAccount(session.profile);
  openSocket();
}

function followDevice() {
  // NetInfo would otherwise probe a Google address. Only the link's state is wanted.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
    if (!isConnected) return;
    settleSignOut();
    sendUnsentWork();
  });
  AppState.addEventListener("change", (state) => {
    followSleep(state === "active");
    focusManager.setFocused(state === "active");
  });
  socket.on("connect", sendUnsentWork);
}

async function start() {
  await useSession.persist.rehydrate();
  const { deviceId, language } = useSession.getState();
  if (!deviceId) useSession.setState({ deviceId: newId() });
  await translator.changeLanguage(language);
  useSession.subscribe(followSession);
  followAccount(useSession.getState().profile);
  followDevice();
  openSocket();
}

let started;

/** Restores the last session from the device. It never waits for the network. */
export const launch = () => (started ??= start());
