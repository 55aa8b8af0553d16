// One export in a list: what it holds, and a spinner while it is being prepared.

import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { Icon, IconTile, type TIcon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';

interface IExportRowProps {
    icon: TIcon;
    title: string;
    description: string;
    isBusy: boolean;
    /** Replaces the description, and makes the row plain text. */
    unavailableReason: string | null;
    onPress: () => void;
    children?: ReactNode;
}

export function ExportRow({
    icon,
    title,
    description,
    isBusy,
    unavailableReason,
    onPress,
    children,
}: IExportRowProps): ReactNode {
    if (unavailableReason !== null) {
        return (
            <ListRow
                title={title}
                subtitle={unavailableReason}
                tone="muted"
                leading={<IconTile icon={icon} tone="neutral" />}
            />
        );
    }

    function handlePress(): void {
        if (!isBusy) {
            onPress();
        }
    }

    return (
        <ListRow
            title={title}
            subtitle={description}
            leading={<IconTile icon={icon} />}
            trailing={isBusy ? <Spinner /> : <Icon icon={Download} />}
            hasChevron={false}
            onPress={handlePress}
        >
            {children}
        </ListRow>
    );
}
