import { useLocalSearchParams } from "expo-router";
import { CURHAT_ROLES } from "../../../../../rules/community.js";
import { Chat } from "../../../../components/curhat/Chat";
import { CurhatGate } from "../../../../components/curhat/CurhatGate";

export default function Consultation() {
  const { id } = useLocalSearchParams();
  return (
    <CurhatGate meantFor={CURHAT_ROLES}>
      <Chat key={id} threadId={id} />
    </CurhatGate>
  );
}
