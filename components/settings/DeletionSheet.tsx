// Confirms and sends a request to delete the account.

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestButton } from '@/components/auth/RequestButton';
import { Notice } from '@/components/feedback/Notice';
import { AccountArchiveRow } from '@/components/transfer/AccountArchiveRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { DELETION_DELAY_DAYS } from '@/domain/api/account';
import { addDays } from '@/domain/dates';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToday } from '@/hooks/ui/useNow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

export function DeletionSheet({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation('settings');
    const { account } = useServices();
    const { formatLongDate } = useFormatters();
    const isOnline = useIsOnline();
    const removalDate = formatLongDate(addDays(useToday(), DELETION_DELAY_DAYS));
    const request = useMutation({ mutationFn: account.requestDeletion });

    const confirmButton = (
        <RequestButton
            variant="danger"
            label={t('deletion.confirm')}
            request={request}
            isDisabled={!isOnline}
            onPress={() => request.mutate()}
        />
    );

    return (
        <Sheet title={t('deletion.title')} footer={confirmButton} onClose={onClose}>
            <AppText>{t('deletion.effect', { removalDate })}</AppText>
            <AppText tone="muted">{t('deletion.cancellation')}</AppText>
            <ListCard>
                <AccountArchiveRow />
            </ListCard>
            {!isOnline && <Notice tone="offline" message={t('deletion.offline')} />}
        </Sheet>
    );
}
