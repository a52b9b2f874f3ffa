import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { ownProfile, schoolSettings } from "../services/api/school";
import { useSession } from "../stores/session";

/** Keeps the stored school and profile in step with the server. */
export function useSessionUpkeep() {
  const profileId = useSession((session) => session.profile?.id);
  const { data: school } = useQuery(schoolSettings());
  const { data: profile, isFetchedAfterMount } = useQuery({
    ...ownProfile(),
    enabled: Boolean(profileId),
  });
  useEffect(() => {
    if (school) useSession.setState({ school });
  }, [school]);
  useEffect(() => {
    if (isFetchedAfterMount && profile && profile.id === profileId)
      useSession.setState({ profile });
  }, [isFetchedAfterMount, profile, profileId]);
}
