// A menu of actions. One with a `confirmation` asks first, and shows its failure.
import { useState, type ReactElement } from 'react';
import {
  ConfirmationSheet,
  type ConfirmationSheetProps,
} from './ConfirmationSheet';
import type { IconGlyph } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import { RowGroup } from './RowGroup';

export interface SheetAction {
  label: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  confirmation?: Pick<ConfirmationSheetProps, 'title' | 'message'> & {
    confirmLabel?: string;
  };
  onPress(): unknown;
}

interface ActionSheetProps {
  title: string;
  /** A `false` entry is skipped. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  const [selectedAction, setSelectedAction] = useState<SheetAction>();

  function handlePress(action: SheetAction): void {
    if (action.confirmation) {
      setSelectedAction(action);
    } else {
      onClose();
      action.onPress();
    }
  }

  if (selectedAction?.confirmation) {
    return (
      <ConfirmationSheet
        confirmLabel={selectedAction.label}
        isDestructive={selectedAction.isDestructive ?? false}
        {...selectedAction.confirmation}
        onConfirm={selectedAction.onPress}
        onClose={onClose}
      />
    );
  }
  return (
    <ModalSheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                isDestructive={action.isDestructive}
                trailing={null}
                onPress={() => handlePress(action)}
              />
            )
        )}
      </RowGroup>
    </ModalSheet>
  );
}
