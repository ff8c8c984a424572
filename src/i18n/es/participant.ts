import type { participant as english } from "../en/participant";

export const participant: typeof english = {};
