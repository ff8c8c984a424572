import type { ReactElement } from "react";

import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

type FieldMessageProps = { error?: string; hint?: string };

/** The line under a field. An error replaces the hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text
      variant="caption"
      color={error ? "danger" : "textMuted"}
      role={error ? "alert" : undefined}
    >
      {error || hint}
    </Text>
  );
}
