import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { invalidateAgreement } from "./invalidation";
import { queryKeys } from "./query-keys";

test("a change during the first fetch of an agreement is fetched afterwards", async () => {
  const queryClient = new QueryClient();
  const firstResponse = Promise.withResolvers<string>();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(firstResponse.promise)
    .mockResolvedValue("confirmed");
  const observer = new QueryObserver(queryClient, { queryKey: queryKeys.agreement("id"), queryFn });
  observer.subscribe(() => undefined);

  const invalidation = invalidateAgreement(queryClient, "id");
  firstResponse.resolve("pending");
  await invalidation;

  expect(observer.getCurrentResult().data).toBe("confirmed");
});
