export { TabLayout as default } from "@/features/shell/components/tab-layout";
