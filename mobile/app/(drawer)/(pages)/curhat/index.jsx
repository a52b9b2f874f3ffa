import { CURHAT_ROLES } from "../../../../../rules/community.js";
import { CurhatGate } from "../../../../components/curhat/CurhatGate";
import { Inbox } from "../../../../components/curhat/Inbox";
import { LiveCurhat } from "../../../../components/curhat/LiveCurhat";
import { OwnThreads } from "../../../../components/curhat/OwnThreads";
import { useProfile } from "../../../../stores/session";

export default function Curhat() {
  const { role } = useProfile();
  return (
    <CurhatGate meantFor={CURHAT_ROLES}>
      <LiveCurhat />
      {role === "counselor" ? <Inbox /> : <OwnThreads />}
    </CurhatGate>
  );
}
