// The programmes that belong to a disorder, on its detail page.

import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { ProgrammeList } from '@/components/programmes/ProgrammeList';
import { Section } from '@/components/ui/Section';
import { useProgrammes } from '@/hooks/programmes/useProgrammes';

export function DisorderProgrammes({ disorderId }: { disorderId: string }): ReactNode {
    const { t } = useTranslation('programmes');
    const router = useRouter();
    const programmes = useProgrammes().filter((programme) => programme.disorderId === disorderId);
    return (
        <Section
            title={t('title')}
            action={{
                label: t('create'),
                icon: Plus,
                onPress: () => router.push(`/programmes/new?disorderId=${disorderId}`),
            }}
        >
            {programmes.length === 0 ? (
                <EmptyNote message={t('description')} />
            ) : (
                <ProgrammeList programmes={programmes} />
            )}
        </Section>
    );
}
