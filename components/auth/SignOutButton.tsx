// Signs out after a confirmation that says how many changes have not synced, and offers to sync them first.

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { useSessionState } from '@/hooks/session/useSessionState';
import { useSyncNow } from '@/hooks/session/useSyncNow';
import { useUnsyncedCount } from '@/hooks/session/useUnsyncedCount';
import { useSyncFailure } from '@/hooks/sync/useSyncFailure';
import { useServices } from '@/hooks/useServices';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation(['auth', 'sync']);
    const { sessionStore } = useServices();
    const failure = useSyncFailure();
    const { syncNow, isSyncing } = useSyncNow();
    const unsyncedCount = useUnsyncedCount();
    const hasPendingAccountChanges = useSessionState((state) => Boolean(state.session?.pendingChanges));
    const isSynced = unsyncedCount === 0 && !hasPendingAccountChanges;

    const footer = (
        <ActionBar>
            <Button
                variant={isSynced ? 'primary' : 'outline'}
                label={isSynced ? t('signOut.button') : t('signOut.withoutSync')}
                onPress={() => void sessionStore.endSession('signed_out')}
            />
            {!isSynced && <Button label={t('signOut.syncFirst')} isBusy={isSyncing} onPress={syncNow} />}
        </ActionBar>
    );

    return (
        <Sheet title={t('signOut.title')} footer={footer} onClose={onClose}>
            {unsyncedCount > 0 && (
                <Notice
                    tone="warning"
                    title={t('sync:summary.unsynced', { count: unsyncedCount })}
                    message={t('signOut.unsyncedMessage')}
                />
            )}
            {hasPendingAccountChanges && <Notice tone="warning" message={t('signOut.pendingAccountChanges')} />}
            {!isSynced && failure !== null && <Notice tone="offline" message={t(`sync:failures.${failure}`)} />}
            <AppText tone="muted">{t('signOut.description')}</AppText>
        </Sheet>
    );
}

export function SignOutButton({ variant }: { variant: 'outline' | 'ghost' }): ReactNode {
    const { t } = useTranslation('auth');
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <Button variant={variant} label={t('signOut.button')} onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
