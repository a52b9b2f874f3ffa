import { useWrite } from "../../hooks/useWrite";
import { confirm } from "../kit";

/** Props for a button whose write is asked about first. `question.action` is its label. */
export function useConfirmedWrite(write, question, options) {
  const { mutate, isPending } = useWrite(write, { refreshes: ["/attendance"], ...options });
  return {
    label: question.action,
    busy: isPending,
    onPress: async () => (await confirm({ title: question.action, ...question })) && mutate(),
  };
}
