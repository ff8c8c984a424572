import { registerApp } from "@/register-app";
import { deviceServices } from "@/services/device-services";

registerApp(deviceServices);
