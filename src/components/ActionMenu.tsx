import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { PressableScale } from './PressableScale';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  /** Disables the action and is displayed below its label. */
  disabledReason?: string;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly MenuAction[];
}

function getActionTone(action: MenuAction): Tone {
  if (action.disabledReason) {
    return 'neutral';
  }
  return action.isDestructive ? 'danger' : 'primary';
}

export function ActionMenu({
  isOpen,
  onClose,
  title,
  actions,
}: ActionMenuProps): ReactElement {
  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title} title={title}>
      <View>
        {actions.map(action => (
          <PressableScale
            key={action.label}
            label={action.label}
            accessibilityHint={action.disabledReason}
            disabled={Boolean(action.disabledReason)}
            onPress={() => runAction(action)}
          >
            <ListRow
              title={action.label}
              titleColor={
                action.disabledReason || action.isDestructive
                  ? getActionTone(action)
                  : undefined
              }
              subtitle={action.disabledReason}
              leading={
                <IconCircle
                  icon={action.icon}
                  tone={getActionTone(action)}
                  size={40}
                />
              }
            />
          </PressableScale>
        ))}
      </View>
    </Sheet>
  );
}
