import { useState } from "react";
import { useTranslation } from "react-i18next";
import { POST_CATEGORIES } from "../../../rules/community.js";
import { postInput } from "../../../rules/inputs/timeline.js";
import { useRequestId } from "../../hooks/useRequestId";
import { createPost, replacePost } from "../../services/api/timeline";
import { goBack } from "../../services/navigation";
import { ChipsField, Form, SubmitButton, TextField } from "../form";
import { Detail, Panel } from "../kit";
import { PostImagesField } from "./PostImagesField";

const BLANK = { category: "activity", text: "", imageKeys: [] };

/** Writes a new post, or edits `post`. */
export function PostForm({ post }) {
  const { t } = useTranslation();
  const [queue, setQueue] = useState([]);
  const create = useRequestId(createPost);
  const { category, text, imageKeys } = post ?? BLANK;
  const categories = POST_CATEGORIES.map((value) => ({
    value,
    label: t(`timeline.categories.${value}`),
  }));
  return (
    <Form
      draftName={`post:${post?.id ?? "new"}`}
      initialValues={{ category, text, imageKeys }}
      schema={postInput}
      onSubmit={post ? (body) => replacePost(post.id, body) : create}
      onSaved={() => goBack("/social")}
    >
      <Panel>
        <ChipsField name="category" label={t("timeline.category")} options={categories} />
        <TextField name="text" label={t("timeline.text")} hint={t("timeline.audience")} lines={6} />
        <PostImagesField queue={queue} setQueue={setQueue} />
        {queue.length ? <Detail>{t("timeline.waitForImages")}</Detail> : null}
        <SubmitButton
          label={t(post ? "common.save" : "timeline.share")}
          disabled={queue.length > 0}
        />
      </Panel>
    </Form>
  );
}
