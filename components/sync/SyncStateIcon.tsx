// Whether a record, or everything of one patient or disorder, is synced, pending or refused.

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { type TSyncTarget, useSyncState } from '@/hooks/records/useSyncState';

const STATE_STYLES = {
    synced: { icon: CloudCheck, color: 'muted', tone: 'neutral' },
    pending: { icon: Clock, color: 'warning', tone: 'warning' },
    error: { icon: CloudAlert, color: 'danger', tone: 'danger' },
} as const;

type TSyncStateIconProps = TSyncTarget & {
    /** Shows the state in words too, as a badge. */
    hasLabel?: boolean;
    isHiddenWhenSynced?: boolean;
};

export function SyncStateIcon({ hasLabel, isHiddenWhenSynced, ...target }: TSyncStateIconProps): ReactNode {
    const { t } = useTranslation('sync');
    const { state } = useSyncState(target);
    const { icon, color, tone } = STATE_STYLES[state];

    if (isHiddenWhenSynced && state === 'synced') {
        return null;
    }
    return (
        <View accessible role="img" aria-label={t(`states.${state}`)}>
            {hasLabel ? (
                <Badge icon={icon} tone={tone} label={t(`states.${state}`)} />
            ) : (
                <Icon icon={icon} color={color} />
            )}
        </View>
    );
}
