// Every programme in the clinician's library.

import { useRouter } from 'expo-router';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryLoadingState } from '@/components/disorders/LibraryStates';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProgrammeList } from '@/components/programmes/ProgrammeList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Page } from '@/components/ui/layout/Page';
import { useProgrammes } from '@/hooks/programmes/useProgrammes';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';

export function ProgrammesScreen(): ReactNode {
    const { t } = useTranslation(['programmes', 'patients', 'disorders']);
    const router = useRouter();
    const programmes = useProgrammes();
    const isLoaded = useIsTierComplete('summary');
    const createAction = { label: t('create'), icon: Plus, onPress: (): void => router.push('/programmes/new') };
    return (
        <Page
            title={t('title')}
            backHref="/"
            footer={
                programmes.length > 0 && (
                    <ActionBar>
                        <Button {...createAction} />
                    </ActionBar>
                )
            }
        >
            {!isLoaded && <LibraryLoadingState />}
            {isLoaded && programmes.length === 0 && (
                <EmptyState
                    icon={Route}
                    title={t('emptyTitle')}
                    message={`${t('description')} ${t('emptyMessage')}`}
                    action={createAction}
                    secondaryAction={{
                        label: t('disorders:browseStarter'),
                        icon: LibraryBig,
                        onPress: () => router.push('/library'),
                    }}
                />
            )}
            {programmes.length > 0 && (
                <>
                    <AppText tone="muted">{t('description')}</AppText>
                    <ProgrammeList programmes={programmes} />
                </>
            )}
        </Page>
    );
}
