// The dates of a pending deletion request, with Cancel. Renders nothing when there is no request.

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { DELETION_DELAY_DAYS } from '@/domain/api/account';
import { addDays, toCalendarDate } from '@/domain/dates';
import { useClinician } from '@/hooks/session/useClinician';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useToast } from '@/hooks/ui/useToast';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useServices';

export function DeletionStatus(): ReactNode {
    const { t } = useTranslation('settings');
    const { account } = useServices();
    const { deletionRequestedAt } = useClinician();
    const { formatLongDate } = useFormatters();
    const showToast = useToast();
    const cancellation = useMutation({
        mutationFn: account.cancelDeletion,
        onSuccess: () => showToast({ message: t('deletion.cancelled') }),
        onError: useErrorToast(),
    });

    if (deletionRequestedAt === null) {
        return null;
    }
    const requestDate = toCalendarDate(deletionRequestedAt);
    return (
        <Notice
            tone="warning"
            title={t('deletion.statusTitle')}
            message={t('deletion.status', {
                requestDate: formatLongDate(requestDate),
                removalDate: formatLongDate(addDays(requestDate, DELETION_DELAY_DAYS)),
            })}
            action={{
                label: t('deletion.cancel'),
                isBusy: cancellation.isPending,
                onPress: () => cancellation.mutate(),
            }}
        />
    );
}
