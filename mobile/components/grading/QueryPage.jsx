import { Screen } from "../kit";
import { Unloaded, usableData } from "../kit/States";

/** For a page whose footer needs its data: `children(data, frame)` draws the Screen, with `frame` as its props. */
export function QueryPage({ query, children, ...frame }) {
  const data = usableData(query);
  if (data !== undefined) return children(data, frame);
  return (
    <Screen {...frame}>
      <Unloaded query={query} />
    </Screen>
  );
}
