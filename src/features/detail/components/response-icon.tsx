import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { Icon } from "@/components";

const ICONS = {
  invited: { name: "clock", color: "textMuted" },
  confirmed: { name: "check-circle", color: "success" },
  declined: { name: "x-circle", color: "danger" },
} as const;

type ResponseIconProps = { status: Schemas["ParticipantStatus"]; size?: number };

export function ResponseIcon({ status, size = 20 }: ResponseIconProps): ReactElement {
  return <Icon {...ICONS[status]} size={size} />;
}
