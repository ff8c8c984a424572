import { waitFor } from "@testing-library/react-native";

import { listStorageKeys } from "@/lib/storage-keys";
import { createFakeServices } from "@test/fake-services";
import { interceptRequests } from "@test/network";
import { createServerClient } from "@test/server-client";

import { ApiError } from "./api-error";
import { getApiUrl } from "./api-url";
import { createApi, type Api } from "./create-api";

const server = createServerClient(getApiUrl());

async function startSignedIn(): Promise<Api & { restart(): Promise<Api> }> {
  const { secureStorage } = createFakeServices();
  const api = createApi(secureStorage);
  await api.start();
  await api.sessionStore.getState().startSession(await server.createSession());

  async function restart(): Promise<Api> {
    api.stop();
    const restartedApi = createApi(secureStorage);
    await restartedApi.start();
    return restartedApi;
  }
  return { ...api, restart };
}

async function waitForCachedEntryCount(expectedCount: number): Promise<void> {
  await waitFor(async () => {
    expect(await listStorageKeys("query-cache:")).toHaveLength(expectedCount);
  });
}

describe("client", () => {
  test("a problem response becomes an ApiError with its field errors", async () => {
    const { client } = await startSignedIn();

    await expect(client.patch("/me", { displayName: "" })).rejects.toMatchObject({
      status: 422,
      code: "validation_failed",
      fieldErrors: [{ field: "displayName", code: "required" }],
    });
  });

  test("an unreachable server is reported as offline", async () => {
    const { client } = await startSignedIn();
    interceptRequests("GET", "/me", "unreachable");

    await expect(client.get("/me")).rejects.toMatchObject({ code: "offline", status: undefined });
  });

  test("a 401 for another token does not end the current session", async () => {
    const { client, sessionStore } = await startSignedIn();

    const request = client.get("/me", { headers: { Authorization: "Bearer previous" } });

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(sessionStore.getState().session).not.toBeNull();
  });

  test("a response that arrives after its session has ended is not delivered", async () => {
    const { client, sessionStore } = await startSignedIn();
    const resumeRequest = interceptRequests("GET", "/me", "hang");
    const isSent = Promise.withResolvers<void>();
    const request = client.get("/me", { transformRequest: () => isSent.resolve() });
    await isSent.promise;

    await sessionStore.getState().endSession("signed-out");
    resumeRequest();

    await expect(request).rejects.toMatchObject({ code: "session_invalid" });
  });
});

describe("query cache", () => {
  test("a query's data is available right after a restart", async () => {
    const { queryClient, restart } = await startSignedIn();
    queryClient.setQueryData(["agreement"], "terms");
    await waitForCachedEntryCount(1);

    expect((await restart()).queryClient.getQueryData(["agreement"])).toBe("terms");
  });

  test("only the first three pages of a list are stored", async () => {
    const { queryClient, restart } = await startSignedIn();
    queryClient.setQueryData(["list"], { pages: [1, 2, 3, 4], pageParams: [0, 1, 2, 3] });
    await waitForCachedEntryCount(1);

    const data = (await restart()).queryClient.getQueryData(["list"]);

    expect(data).toEqual({ pages: [1, 2, 3], pageParams: [0, 1, 2] });
  });

  test("a query that opts out is not stored", async () => {
    const { queryClient, restart } = await startSignedIn();

    await queryClient.fetchQuery({ queryKey: ["a"], queryFn: () => 1, meta: { persist: false } });
    await queryClient.fetchQuery({ queryKey: ["b"], queryFn: () => 2 });
    await waitForCachedEntryCount(1);

    const entries = (await restart()).queryClient.getQueriesData({});

    expect(entries).toEqual([[["b"], 2]]);
  });

  test("a 404 removes the stored copy", async () => {
    const { queryClient } = await startSignedIn();
    queryClient.setQueryData(["agreement"], "terms");
    await waitForCachedEntryCount(1);

    await queryClient.prefetchQuery({
      queryKey: ["agreement"],
      queryFn: () => Promise.reject(new ApiError({ code: "not_found" }, 404)),
    });

    await waitForCachedEntryCount(0);
  });

  test("the next account sees nothing of the previous one", async () => {
    const { queryClient, sessionStore } = await startSignedIn();
    queryClient.setQueryData(["agreement"], "terms");
    await waitForCachedEntryCount(1);

    await sessionStore.getState().endSession("expired");
    await sessionStore.getState().startSession(await server.createSession());

    expect(queryClient.getQueryData(["agreement"])).toBeUndefined();
    await waitForCachedEntryCount(0);
  });
});
