export { EditorScreen as default } from "@/features/editor/screens/editor-screen";
