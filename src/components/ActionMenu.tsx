import {compact} from 'lodash';
import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from './BottomSheet';
import {IconButton} from './Button';
import type {IconName} from './Icon';
import {List, ListRow} from './ListRow';

/** iOS cannot present a share sheet or another modal until this one has been dismissed. */
const SHEET_DISMISSAL_MS = 350;

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  title: string;
  /** The button's label for screen readers. */
  label?: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
  actions: (MenuAction | null | false)[];
}

/** A three-dot button that opens a sheet of actions. */
export function ActionMenu({title, label, variant, actions}: ActionMenuProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    setTimeout(action.onPress, SHEET_DISMISSAL_MS);
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={label ?? t('common.moreActions')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <List>
          {compact(actions).map(action => (
            <ListRow
              key={action.title}
              {...action}
              trailing={null}
              onPress={() => runAction(action)}
            />
          ))}
        </List>
      </BottomSheet>
    </>
  );
}
