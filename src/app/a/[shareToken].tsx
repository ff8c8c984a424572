export { ParticipantScreen as default } from "@/features/participant/screens/participant-screen";
