export { DisplayNameScreen as default } from "@/features/auth/screens/display-name-screen";
