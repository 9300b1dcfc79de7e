import type { ReactElement } from 'react';

import type { Action } from '@/components/ui/action';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';

export type SheetAction = Action &
  Pick<ListRowProps, 'subtitle' | 'tone' | 'isDestructive' | 'isChecked'>;

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

/** A menu. Choosing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, onClose, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <ModalSheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
