export { PhotoDraftScreen as default } from "@/features/photo-draft/screens/photo-draft-screen";
