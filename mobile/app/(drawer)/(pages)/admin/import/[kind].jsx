import { useLocalSearchParams } from "expo-router";
import { ImportScreen, NEXT_PAGES } from "../../../../../components/admin/importing/ImportScreen";
import NotFound from "../../../../+not-found";

export default function Import() {
  const { kind } = useLocalSearchParams();
  if (!Object.keys(NEXT_PAGES).includes(kind)) return <NotFound />;
  return <ImportScreen key={kind} kind={kind} />;
}
