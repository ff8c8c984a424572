export { NameScreen as default } from "@/features/settings/screens/name-screen";
