import { router } from "expo-router";

export function openVersion(agreementId: string, version: number): void {
  router.push(`/agreements/${agreementId}/versions/${version}`);
}

export function openRevisionEditor(agreementId: string): void {
  router.push(`/editor?id=${agreementId}&revise=1`);
}
