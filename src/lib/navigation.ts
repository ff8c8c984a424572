import { router } from "expo-router";

/** A screen that a link opened on a cold start has no history to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
