import type { photoDraft as english } from "../en/photo-draft";

export const photoDraft: typeof english = {};
