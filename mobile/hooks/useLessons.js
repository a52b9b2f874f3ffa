import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { lessonsBetween } from "../services/api/teaching";
import { useLive } from "./useLive";

/** Dated lessons that follow changes as they are made, while their page is in view. */
export function useLessons(from, to, whose) {
  const isInView = useIsFocused();
  const query = useQuery({ ...lessonsBetween(from, to, whose), subscribed: isInView });
  const refetch = () => isInView && query.refetch();
  useLive({ events: { "timetable.changed": refetch }, refetch });
  return query;
}
