export { DraftsProvider } from "./components/drafts-provider";
export { useCreateDraft, type DraftPrefill } from "./hooks/use-create-draft";
export { useDeleteDraft } from "./hooks/use-delete-draft";
export { useLocalDrafts } from "./hooks/use-local-drafts";
