import { useMutation } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { IMPORT_MAX_BYTES, IMPORT_MAX_MEGABYTES } from "../../rules/importLimits.js";
import { readPastedQuestions, readQuestionFile } from "../services/api/questions";
import { holdPictures, withPicturesUploaded } from "../services/heldPictures";
import { newId } from "../services/ids";
import { pickFile } from "../services/pickers";

function itemsOf({ items, pictures }) {
  const urls = holdPictures(pictures);
  return items.map(({ question: { picture, optionPictures, ...question }, ...item }) => ({
    ...item,
    id: newId(),
    isTaken: item.isReady,
    question: {
      ...question,
      imageUrl: urls[picture] ?? null,
      optionImageUrls: optionPictures.map((index) => urls[index] ?? null),
    },
  }));
}

/** From a file or pasted text, through its preview, to `onAdd(questions)`. Nothing is stored before that last step. */
export function useQuestionImport(onAdd) {
  const { t } = useTranslation();
  const [pasted, setPasted] = useState("");
  const [preview, setPreview] = useState();
  const [items, setItems] = useState([]);

  const reading = useMutation({
    mutationFn({ file, text }) {
      if (file?.size > IMPORT_MAX_BYTES)
        throw new Error(t("questions.tooLarge", { megabytes: IMPORT_MAX_MEGABYTES }));
      return file ? readQuestionFile(file) : readPastedQuestions(text);
    },
    onSuccess(reply, { file }) {
      const { problems, skipped, skippedPictures } = reply;
      setItems(itemsOf(reply));
      setPreview({ name: file?.name, problems, skipped, skippedPictures });
    },
    gcTime: 0,
  });

  const adding = useMutation({
    mutationFn: () =>
      withPicturesUploaded(items.filter(({ isTaken }) => isTaken).map(({ question }) => question)),
    onSuccess(questions) {
      onAdd(questions);
      setPreview(undefined);
      setPasted("");
    },
  });

  const change = useCallback(
    (id, fields) =>
      setItems((all) => all.map((item) => (item.id === id ? { ...item, ...fields } : item))),
    [],
  );

  return {
    ...{ pasted, setPasted, preview, items, change, reading, adding },
    readPasted: () => reading.mutate({ text: pasted }),
    async readFile() {
      const file = await pickFile();
      if (file) reading.mutate({ file });
    },
    startOver() {
      adding.reset();
      setPreview(undefined);
    },
  };
}
