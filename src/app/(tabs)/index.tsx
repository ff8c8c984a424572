export { AgreementsScreen as default } from "@/features/agreements/screens/agreements-screen";
