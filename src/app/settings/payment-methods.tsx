export { PaymentMethodsScreen as default } from "@/features/settings/screens/payment-methods-screen";
