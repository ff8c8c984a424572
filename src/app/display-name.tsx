import type { ReactElement } from "react";

import { BrandMark, Screen } from "@/components";

export default function Route(): ReactElement {
  return (
    <Screen hasHeader={false}>
      <BrandMark />
    </Screen>
  );
}
