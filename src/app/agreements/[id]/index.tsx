export { DetailScreen as default } from "@/features/detail/screens/detail-screen";
