export { VersionScreen as default } from "@/features/detail/screens/version-screen";
