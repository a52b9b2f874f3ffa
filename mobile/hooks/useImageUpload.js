import { useMutation } from "@tanstack/react-query";
import { uploadImage } from "../services/api/media";
import { tellFailure } from "../services/feedback";
import { pickImages } from "../services/pickers";

/** `pick()` chooses, compresses and uploads one image. After an `error`, `retry()` sends it again. */
export function useImageUpload(purpose, onUploaded) {
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (uri) => uploadImage(purpose, uri),
    onSuccess: onUploaded,
  });
  return {
    isPending,
    error,
    pick: () => pickImages().then(([uri]) => uri && mutate(uri), tellFailure),
    retry: () => mutate(variables),
  };
}
