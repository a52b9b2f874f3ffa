import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Loaded, Screen } from "../../../../../components/kit";
import { PostForm } from "../../../../../components/timeline/PostForm";
import { postById } from "../../../../../services/api/timeline";

export default function EditPost() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const isNew = id === "new";
  const query = useQuery({ ...postById(id), enabled: !isNew });
  return (
    <Screen title={t(isNew ? "timeline.newPost" : "timeline.post.edit")} backTo="/social">
      {isNew ? (
        <PostForm />
      ) : (
        <Loaded query={query}>{(post) => <PostForm key={post.editedAt} post={post} />}</Loaded>
      )}
    </Screen>
  );
}
