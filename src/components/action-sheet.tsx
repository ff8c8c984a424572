import type { ReactElement } from "react";

import type { IconName } from "./icon";
import { ListRow, RowGroup } from "./list-row";
import { Sheet } from "./sheet";

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  /** Give it on every action to make the sheet a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
};

type ActionSheetProps = { isOpen: boolean; onClose(): void; title: string; actions: SheetAction[] };

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...props }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...props}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={action.isSelected ? undefined : null}
            onPress={() => {
              props.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
