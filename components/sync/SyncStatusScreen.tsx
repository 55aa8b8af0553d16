// Everything about sync that a clinician may need to see or resolve.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { UploadList } from '@/components/media/UploadList';
import { ConflictList } from '@/components/sync/ConflictList';
import { PendingEditRow } from '@/components/sync/PendingEditRow';
import { RefusedEditCard } from '@/components/sync/RefusedEditCard';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { AppText } from '@/components/ui/AppText';
import { CappedList } from '@/components/ui/CappedList';
import { ListCard } from '@/components/ui/Card';
import { Page } from '@/components/ui/layout/Page';
import { Section } from '@/components/ui/Section';
import { useSyncStatus } from '@/hooks/records/useSyncStatus';
import { useClinicianServices } from '@/hooks/useClinicianServices';
import { useErrorToast } from '@/hooks/useErrorToast';

export function SyncStatusScreen(): ReactNode {
    const { t } = useTranslation('sync');
    const { syncEngine } = useClinicianServices();
    const { pendingEdits, refusedEdits, hasUnreadableEdits } = useSyncStatus();
    const showErrorToast = useErrorToast();

    return (
        <Page title={t('title')}>
            <ListCard>
                <SyncSummary />
            </ListCard>
            {hasUnreadableEdits && (
                <Notice
                    tone="danger"
                    title={t('unreadable.title')}
                    message={t('unreadable.message')}
                    action={{
                        label: t('unreadable.discard'),
                        onPress: () => void syncEngine.discardUnreadableEdits().catch(showErrorToast),
                    }}
                />
            )}
            {refusedEdits.length > 0 && (
                <Section title={t('refused.title')} description={t('refused.description')}>
                    <CappedList
                        items={refusedEdits}
                        renderItem={(edit) => <RefusedEditCard key={edit.editId} edit={edit} />}
                    />
                </Section>
            )}
            <ConflictList />
            <UploadList />
            {pendingEdits.length > 0 && (
                <Section
                    title={t('pending.title')}
                    description={refusedEdits.length > 0 ? t('pending.blockedDescription') : t('pending.description')}
                >
                    <CappedList
                        container={ListCard}
                        items={pendingEdits}
                        renderItem={(edit) => <PendingEditRow key={edit.editId} edit={edit} />}
                    />
                </Section>
            )}
            <AppText variant="small" tone="muted">
                {t('explanation')}
            </AppText>
        </Page>
    );
}
