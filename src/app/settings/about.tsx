export { AboutScreen as default } from "@/features/settings/screens/about-screen";
