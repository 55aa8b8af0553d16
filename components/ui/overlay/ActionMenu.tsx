// A "more" button that lists a record's less frequent actions in a sheet.

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, type TIcon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

export interface IMenuAction {
    label: string;
    icon: TIcon;
    onPress: () => void;
    description?: string;
    isDestructive?: boolean;
}

interface IActionMenuProps {
    /** Names what the actions apply to. */
    title: string;
    /** Entries that are false are skipped, so that `condition && action` can be listed. */
    actions: (IMenuAction | false)[];
}

function ActionSheet({ title, actions, onClose }: IActionMenuProps & { onClose: () => void }): ReactNode {
    // A narrow layout omits the icons that otherwise set the rows apart.
    const rowClassName = useLayoutSize() === 'narrow' ? 'border-t border-separator' : undefined;

    function runAction(action: IMenuAction): void {
        onClose();
        action.onPress();
    }

    return (
        <Sheet title={title} layout="rows" onClose={onClose}>
            {actions
                .filter((action) => action !== false)
                .map((action) => (
                    <ListRow
                        key={action.label}
                        title={action.label}
                        subtitle={action.description}
                        tone={action.isDestructive ? 'danger' : 'default'}
                        leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />}
                        hasChevron={false}
                        className={rowClassName}
                        onPress={() => runAction(action)}
                    />
                ))}
        </Sheet>
    );
}

export function ActionMenu({ title, actions }: IActionMenuProps): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={t('fields.labelWithValue', { label: t('actions.more'), value: title })}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
        </>
    );
}
