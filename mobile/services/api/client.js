import { useSession } from "../../stores/session";
import { forgetSession, renewAccessToken } from "./auth";
import { exchange, RequestError } from "./transport";

const wantsSignIn = (error) => error.code === "sign_in_required";

/** A request as the signed-in person, returning axios's response. A 401 gets one refresh, then signs out. */
export async function request(options) {
  const { profile, accessToken } = useSession.getState();
  if (!profile) return exchange(options);
  const isSamePerson = () => useSession.getState().profile?.id === profile.id;
  if (accessToken) {
    try {
      return await exchange({ ...options, token: accessToken });
    } catch (error) {
      if (!wantsSignIn(error) || !isSamePerson()) throw error;
    }
  }
  const latest = useSession.getState().accessToken;
  const token = latest && latest !== accessToken ? latest : await renewAccessToken();
  if (!isSamePerson()) throw new RequestError();
  return exchange({ ...options, token }).catch((error) => {
    if (wantsSignIn(error) && isSamePerson()) forgetSession();
    throw error;
  });
}

const sending =
  (method) =>
  async (url, data = {}, options) =>
    (await request({ method, url, data, ...options })).data;

export const get = async (url, params, options) =>
  (await request({ url, params, ...options })).data;
export const post = sending("POST");
export const put = sending("PUT");
export const patch = sending("PATCH");
export const remove = sending("DELETE");

/** A path's segments lead its query key, so "/exams" covers everything below it. */
export const keyOf = (path) => path.split("/").filter(Boolean);

/** Options for `useQuery`. With `{ secret: true }` the reply is never written to the device. */
export const read = (path, params, { secret = false, ...options } = {}) => ({
  queryKey: [...keyOf(path), params ?? {}],
  queryFn: () => get(path, params),
  meta: { secret },
  ...options,
});

/** Options for `useInfiniteQuery`, over a list of `{ items, nextCursor }`. */
export const readPages = (path, params, options) => ({
  ...read(path, params, options),
  queryKey: [...keyOf(path), params ?? {}, "pages"],
  queryFn: ({ pageParam }) => get(path, { limit: 30, ...params, cursor: pageParam ?? undefined }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** Options for `useQuery` that gather every page of a short list into one array. */
export const readAll = (path, params, options) => ({
  ...read(path, params, options),
  queryKey: [...keyOf(path), params ?? {}, "all"],
  async queryFn() {
    const items = [];
    let cursor;
    do {
      const page = await get(path, { limit: 1000, ...params, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  },
});
