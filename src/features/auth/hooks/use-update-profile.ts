import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { queryKeys, useApi, type Schemas, type User } from "@/api";
import { playHaptic } from "@/lib/haptics";

export function useUpdateProfile(): UseMutationResult<void, Error, Schemas["ProfileUpdate"]> {
  const { client, queryClient, sessionStore } = useApi();

  return useMutation({
    async mutationFn(update) {
      const { data: user } = await client.patch<User>("/me", update);
      // A profile refresh that started earlier would bring the old values back.
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      await sessionStore.getState().updateUser(user);
    },
    onError: () => playHaptic("error"),
  });
}
