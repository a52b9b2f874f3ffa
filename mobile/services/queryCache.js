import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { DAY } from "../../rules/schoolTime.js";
import { useSession } from "../stores/session";
import { keyOf } from "./api/client";

const KEEP_MS = 7 * DAY;
// Android gives AsyncStorage about 6 MB, and unsent answers must always find room in it.
const MAX_CHARACTERS = 700_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A lab network has no internet but does have the server, so the device's "offline" is ignored.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      // Never judged by age, because the device's clock may be wrong.
      refetchOnMount: "always",
      gcTime: KEEP_MS,
      retry: (failures, error) => error.isTemporary && failures < 1,
    },
    mutations: { networkMode: "always" },
  },
});

/** Reads again whatever lies under these paths, or everything. */
export const refreshReads = (...paths) =>
  Promise.all(
    (paths.length ? paths : ["/"]).map((path) =>
      queryClient.invalidateQueries({ queryKey: keyOf(path) }),
    ),
  );

const ownerId = () => useSession.getState().profile?.id ?? "";

/** Keeps the most recent reads that fit, marked with whose they are. */
function serialize(cache) {
  let room = MAX_CHARACTERS;
  const queries = [...cache.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      return length <= room && (room -= length) >= 0;
    });
  return JSON.stringify({ ...cache, buster: ownerId(), clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: "reads", serialize });

export const persistOptions = {
  persister,
  maxAge: KEEP_MS,
  // Compared at launch with the owner that `serialize` wrote, so nobody opens another's reads.
  get buster() {
    return ownerId();
  },
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.secret,
  },
};

export const forgetStoredReads = async () => persister.removeClient();

export function forgetReads() {
  queryClient.clear();
  return forgetStoredReads();
}
