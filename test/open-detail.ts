import type { Schemas, Session } from "@/api";

import { renderApp, type RenderedApp } from "./render-app";

export function openDetail(session: Session, { id }: Schemas["Agreement"]): Promise<RenderedApp> {
  return renderApp({ session, route: `/agreements/${id}` });
}
