import type { components } from "./schema";

/** The server's request and response bodies, by their OpenAPI name. */
export type Schemas = components["schemas"];

export type User = Schemas["User"];

/** The last three are produced by the app, when no problem response arrives. */
export type ErrorCode = Schemas["ErrorCode"] | "offline" | "timeout" | "unknown";
