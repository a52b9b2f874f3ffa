import { useState } from "react";
import { CARDS_A_REQUEST } from "../../rules/loginCards.js";
import { makeLoginCards } from "../services/api/admin";
import { useWrite } from "./useWrite";

/**
 * Makes cards a few at a time. They are held here and nowhere else. After a failure, those already
 * made stay, and `resume()` goes on with the rest.
 */
export function useLoginCards() {
  const [wantedIds, setWantedIds] = useState([]);
  const [cards, setCards] = useState([]);
  const making = useWrite(async (ids) => {
    for (let start = 0; start < ids.length; start += CARDS_A_REQUEST) {
      const made = await makeLoginCards(ids.slice(start, start + CARDS_A_REQUEST));
      setCards((earlier) => [...earlier, ...made]);
    }
  });
  return {
    cards,
    total: wantedIds.length,
    isMaking: making.isPending,
    error: making.error,
    start(people) {
      const ids = people.map(({ id }) => id);
      setWantedIds(ids);
      making.mutate(ids);
    },
    resume: () => making.mutate(wantedIds.slice(cards.length)),
  };
}
