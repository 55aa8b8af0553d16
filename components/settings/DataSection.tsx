// Recently deleted records, the account's archive, and the request to delete the whole account.

import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSheet } from '@/components/settings/DeletionSheet';
import { AccountArchiveRow } from '@/components/transfer/AccountArchiveRow';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { DELETION_DELAY_DAYS } from '@/domain/api/account';
import { useClinician } from '@/hooks/session/useClinician';

export function DataSection(): ReactNode {
    const { t } = useTranslation('settings');
    const { deletionRequestedAt } = useClinician();
    const router = useRouter();
    const [isDeletionSheetOpen, setIsDeletionSheetOpen] = useState(false);

    return (
        <Section title={t('data.title')}>
            <ListCard>
                <ListRow
                    leading={<IconTile icon={ArchiveRestore} />}
                    title={t('deleted.title')}
                    subtitle={t('deleted.summary')}
                    onPress={() => router.push('/settings/deleted')}
                />
                <AccountArchiveRow />
                {deletionRequestedAt === null && (
                    <ListRow
                        leading={<IconTile icon={UserRoundX} tone="danger" />}
                        tone="danger"
                        title={t('deletion.title')}
                        subtitle={t('deletion.summary', { days: DELETION_DELAY_DAYS })}
                        onPress={() => setIsDeletionSheetOpen(true)}
                    />
                )}
            </ListCard>
            {isDeletionSheetOpen && <DeletionSheet onClose={() => setIsDeletionSheetOpen(false)} />}
        </Section>
    );
}
