import { router } from "expo-router";
import { DeadEnd } from "../components/shell/DeadEnd";

export default function NotFound() {
  return (
    <DeadEnd message="common.notFound" action="common.goHome" onPress={() => router.replace("/")} />
  );
}
