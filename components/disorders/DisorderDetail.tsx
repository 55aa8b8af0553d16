// One disorder with its resources, as a page of its own or beside the list.

import { useLocalSearchParams, useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisorderAbout } from '@/components/disorders/DisorderAbout';
import { MissingRecordPage } from '@/components/disorders/LibraryStates';
import { ReferencePanel } from '@/components/disorders/ReferencePanel';
import { EmptyNote } from '@/components/feedback/EmptyNote';
import { PatientPickerSheet } from '@/components/patients/PatientPickerSheet';
import { DisorderProgrammes } from '@/components/programmes/DisorderProgrammes';
import { ResourceRow } from '@/components/resources/ResourceRow';
import { ModelWrittenNotice } from '@/components/starter/ModelWrittenNotice';
import { ConflictList } from '@/components/sync/ConflictList';
import { SyncStateIcon } from '@/components/sync/SyncStateIcon';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/layout/Page';
import { Section } from '@/components/ui/Section';
import type { TRecord } from '@/domain/tables';
import { RESOURCE_TYPES } from '@/domain/tables/libraryTables';
import { useDisorder } from '@/hooks/disorders/useDisorder';
import { useAssignedPatientCount, useDisorderResources } from '@/hooks/disorders/useLibrary';
import { useAssignDisorder } from '@/hooks/patients/useAssignDisorder';
import { useIsPhoneLayout } from '@/hooks/ui/useIsPhoneLayout';

function AssignButton({ disorderId }: { disorderId: string }): ReactNode {
    const { t } = useTranslation('disorders');
    const [isOpen, setIsOpen] = useState(false);
    const isPhone = useIsPhoneLayout();
    const assignDisorder = useAssignDisorder();
    return (
        <>
            <Button
                icon={UserPlus}
                label={t('detail.assign')}
                onPress={() => setIsOpen(true)}
                className={isPhone ? undefined : 'self-start'}
            />
            {isOpen && (
                <PatientPickerSheet
                    title={t('detail.assign')}
                    onSelect={(patientId) => assignDisorder({ patientId, disorderId })}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

function ResourcesSection({ disorderId }: { disorderId: string }): ReactNode {
    const { t } = useTranslation('disorders');
    const router = useRouter();
    const resources = useDisorderResources(disorderId);
    const usedTypes = RESOURCE_TYPES.filter((type) => resources.some((resource) => resource.type === type));
    const openEditor = (): void => router.push({ pathname: '/resources/new', params: { disorderId } });
    return (
        <Section
            title={t('detail.resources')}
            action={{ label: t('detail.addResource'), icon: Plus, onPress: openEditor }}
        >
            {resources.length === 0 && <EmptyNote message={t('detail.noResources')} />}
            {usedTypes.map((type) => (
                <View key={type} className="gap-2">
                    <AppText variant="label" tone="muted" headingLevel={3}>
                        {t(`types.${type}`)}
                    </AppText>
                    <ListCard>
                        {resources
                            .filter((resource) => resource.type === type)
                            .map((resource) => (
                                <ResourceRow key={resource.id} resource={resource} />
                            ))}
                    </ListCard>
                </View>
            ))}
        </Section>
    );
}

export function DisorderDetail({ disorder }: { disorder: TRecord<'disorders'> }): ReactNode {
    const { t } = useTranslation(['disorders', 'common']);
    const router = useRouter();
    const { id, name, category, code, language, starterSlug } = disorder;
    const patientCount = useAssignedPatientCount(id);
    return (
        <Page
            title={name}
            titleLanguage={language}
            subtitle={category}
            backHref="/disorders"
            actions={
                <IconButton
                    icon={Pencil}
                    variant="secondary"
                    label={t('common:actions.edit')}
                    onPress={() => router.push(`/disorders/${id}/edit`)}
                />
            }
        >
            <View className="gap-4">
                <View className="flex-row flex-wrap gap-2">
                    {code !== null && <Badge tone="accent" label={code} />}
                    {patientCount > 0 && (
                        <Badge icon={Users} label={t('detail.patientCount', { count: patientCount })} />
                    )}
                    <SyncStateIcon rootId={id} hasLabel />
                </View>
                {starterSlug !== null && <ModelWrittenNotice />}
                <AssignButton disorderId={id} />
            </View>
            <ConflictList rootId={id} />
            <ResourcesSection disorderId={id} />
            <DisorderProgrammes disorderId={id} />
            <DisorderAbout disorder={disorder} language={language} />
            {code !== null && <ReferencePanel code={code} />}
        </Page>
    );
}

export function DisorderDetailScreen(): ReactNode {
    const { t } = useTranslation('shell');
    const { disorderId } = useLocalSearchParams<{ disorderId: string }>();
    const disorder = useDisorder(disorderId);
    return disorder ? (
        <DisorderDetail disorder={disorder} />
    ) : (
        <MissingRecordPage title={t('destinations.disorders')} />
    );
}
