import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IMPORT_MAX_BYTES, IMPORT_MAX_MEGABYTES } from "../../rules/importLimits.js";
import { confirmImport, previewImport } from "../services/api/admin";
import { tellFailure } from "../services/feedback";
import { pickFile } from "../services/pickers";
import { refreshReads } from "../services/queryCache";

/** The steps of one import: `choose(fields)` a file and see its `preview`, then `confirm()` for its `outcome`. */
export function useSheetImport(kind) {
  const { t } = useTranslation();
  const [sentShare, setSentShare] = useState(0);

  function upload(send, fields, file) {
    if (file.size > IMPORT_MAX_BYTES)
      throw new Error(t("imports.tooLarge", { megabytes: IMPORT_MAX_MEGABYTES }));
    setSentShare(0);
    return send(kind, fields, file, {
      onUploadProgress: ({ progress = 1 }) => setSentShare(progress),
    });
  }

  const checking = useMutation({
    mutationFn: ({ fields, file }) => upload(previewImport, fields, file),
  });
  const storing = useMutation({
    mutationFn: ({ fields, file }) =>
      upload(confirmImport, { ...fields, fingerprint: checking.data.fingerprint }, file),
    onSuccess: () => void refreshReads(),
  });
  const serverStep = (checking.isPending && "checking") || (storing.isPending && "storing");

  return {
    fileName: checking.variables?.file.name,
    preview: checking.data,
    outcome: storing.data,
    error: storing.error ?? checking.error,
    // Sending is the first half of the bar. The server's part is one step, which cannot be measured.
    progress: serverStep && {
      label: t(`imports.steps.${sentShare < 1 ? "sending" : serverStep}`),
      share: sentShare / 2,
    },
    choose: (fields) =>
      pickFile().then((file) => file && checking.mutate({ fields, file }), tellFailure),
    confirm: () => storing.mutate(checking.variables),
    restart() {
      checking.reset();
      storing.reset();
    },
  };
}
