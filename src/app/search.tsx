export { SearchScreen as default } from "@/features/agreements/screens/search-screen";
