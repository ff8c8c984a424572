/* eslint-disable @typescript-eslint/no-require-imports -- Each set of services fails to load on the other platform. */
import { registerApp } from "@/register-app";
import type { Services } from "@/services";

const services: Services =
  process.env.EXPO_OS === "web"
    ? require("./services/browser-services").browserServices
    : require("@/services/device-services").deviceServices;

registerApp(services);
