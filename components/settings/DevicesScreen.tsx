// The devices that are signed in to the account, each of which can be signed out from here.

import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Page } from '@/components/ui/layout/Page';
import { ListRow } from '@/components/ui/ListRow';
import type { IDeviceSession } from '@/domain/api/account';
import { useDeviceSessions, useRevokeDeviceSession } from '@/hooks/settings/useDeviceSessions';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';
import { useNow } from '@/hooks/ui/useNow';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequestErrorMessage } from '@/hooks/useRequestErrorMessage';

function DeviceRow({ session }: { session: IDeviceSession }): ReactNode {
    const { t } = useTranslation('settings');
    const { formatDate, formatRelativeTime } = useFormatters();
    const now = useNow();
    const isPhone = useIsPhoneLayout();
    const confirm = useConfirm();
    const showErrorToast = useErrorToast();
    const revocation = useRevokeDeviceSession();
    const name = session.deviceName || t('devices.unnamed');

    async function confirmSignOut(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('devices.confirmTitle', { name }),
            message: t('devices.confirmMessage'),
            confirmLabel: t('devices.signOut'),
            isDestructive: true,
        });
        if (isConfirmed) {
            revocation.mutate(session.id, { onError: showErrorToast });
        }
    }

    const signOutButton = !session.isCurrent && (
        <Button
            variant="outline"
            className={isPhone ? 'mt-2 self-start' : 'mr-2'}
            size="sm"
            label={t('devices.signOut')}
            accessibilityLabel={t('devices.signOutNamed', { name })}
            isBusy={revocation.isPending}
            onPress={() => void confirmSignOut()}
        />
    );

    return (
        <ListRow
            leading={<IconTile icon={MonitorSmartphone} />}
            title={name}
            actions={!isPhone && signOutButton}
            subtitle={t('devices.signedIn', { date: formatDate(session.createdAt) })}
        >
            {session.isCurrent ? (
                <Badge tone="accent" label={t('devices.current')} />
            ) : (
                <AppText variant="small" tone="muted">
                    {t('devices.lastUsed', { time: formatRelativeTime(session.lastUsedAt, now) })}
                </AppText>
            )}
            {isPhone && signOutButton}
        </ListRow>
    );
}

function DeviceList(): ReactNode {
    const { t } = useTranslation(['settings', 'common']);
    const { data: sessions, error, refetch } = useDeviceSessions();
    const getErrorMessage = useRequestErrorMessage();
    const isOnline = useIsOnline();

    if (!isOnline) {
        return (
            <EmptyState
                icon={WifiOff}
                title={t('common:feedback.offlineTitle')}
                message={t('devices.offlineMessage')}
            />
        );
    }
    if (error) {
        return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
    }
    if (sessions === undefined) {
        return <LoadingState />;
    }
    const currentFirst = [...sessions].sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
    return (
        <>
            <ListCard>
                {currentFirst.map((session) => (
                    <DeviceRow key={session.id} session={session} />
                ))}
            </ListCard>
            <AppText variant="small" tone="muted">
                {t('devices.advice')}
            </AppText>
        </>
    );
}

export function DevicesScreen(): ReactNode {
    const { t } = useTranslation('settings');
    return (
        <Page title={t('devices.title')} backHref="/settings">
            <DeviceList />
        </Page>
    );
}
