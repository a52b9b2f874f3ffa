import { useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { messageInput } from "../../../rules/inputs/curhat.js";
import { useMarkRead } from "../../hooks/useMarkRead";
import { allMessages, markThreadRead, sendMessage, threadById } from "../../services/api/curhat";
import { useProfile } from "../../stores/session";
import { Composer } from "../conversation/Composer";
import { Body, Column, Heading, Loaded, Notice, Screen } from "../kit";
import { usableData } from "../kit/States";
import { CounselorControls } from "./CounselorControls";
import { LiveCurhat } from "./LiveCurhat";
import { Messages } from "./Messages";
import { isUnreadFor, studentOf } from "./ThreadRow";

function Footer({ thread }) {
  const { t } = useTranslation();
  if (thread.status === "closed") return <Notice message={t("curhat.closedNotice")} />;
  return (
    <Composer
      name={`thread:${thread.id}`}
      label={t("curhat.write")}
      schema={messageInput}
      send={(body) => sendMessage(thread.id, body)}
    />
  );
}

export function Chat({ threadId }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const scroller = useRef();
  const threadQuery = useQuery(threadById(threadId));
  const messagesQuery = useQuery(allMessages(threadId));
  const thread = usableData(threadQuery);
  const shownUpTo = messagesQuery.data?.at(-1)?.createdAt;
  const isAllShown = thread && shownUpTo === thread.lastMessageAt;
  useMarkRead(
    isAllShown && isUnreadFor(role, thread) && shownUpTo,
    () => markThreadRead(threadId, shownUpTo),
    "/curhat",
  );
  return (
    <Screen
      title={t("curhat.title")}
      backTo="/curhat"
      scrollRef={scroller}
      footer={thread && <Footer thread={thread} />}
    >
      <LiveCurhat threadId={threadId} />
      <Loaded query={threadQuery}>
        {() => (
          <Column onLayout={() => scroller.current?.scrollToEnd({ animated: false })}>
            <Column gap="none">
              <Heading role="heading" aria-level={2}>
                {thread.topic}
              </Heading>
              {role === "counselor" ? <Body>{studentOf(thread)}</Body> : null}
            </Column>
            <Loaded quiet query={messagesQuery}>
              {(messages) => <Messages messages={messages} />}
            </Loaded>
            {role === "counselor" ? <CounselorControls thread={thread} /> : null}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
