// The Disorder tab. On a phone the strip's resources replace the disorder list; on a wide screen they sit beside it.

import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisorderDetail } from '@/components/disorders/DisorderDetail';
import { LibraryList } from '@/components/disorders/LibraryList';
import { LibraryLoadingState, NoDisordersState } from '@/components/disorders/LibraryStates';
import { ResourceListHeading, ResourceStrip } from '@/components/disorders/ResourceStrip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { TabPage } from '@/components/shell/TabPage';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/fields/SearchField';
import { IconButton } from '@/components/ui/IconButton';
import { SplitLayout } from '@/components/ui/layout/SplitLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TDisorderGrouping } from '@/domain/disorders/disorderGroups';
import type { TResourceType } from '@/domain/resources/format';
import { useDisorder } from '@/hooks/disorders/useDisorder';
import { useDisorderRows, useResourceRows, useSortedDisorders } from '@/hooks/disorders/useLibrary';
import { useIsTierComplete } from '@/hooks/records/useIsTierComplete';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

const GROUPINGS: TDisorderGrouping[] = ['category', 'symptom'];

function LibraryBrowser(): ReactNode {
    const { t } = useTranslation(['disorders', 'common', 'assignments']);
    const router = useRouter();
    const isWide = useIsWideLayout();
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const [resourceType, setResourceType] = useState<TResourceType | null>(null);
    const [grouping, setGrouping] = useState<TDisorderGrouping>('category');
    const [disorderQuery, setDisorderQuery] = useState('');
    const [resourceQuery, setResourceQuery] = useState('');
    const disorder = useDisorder(selectedId);
    const disorderId = disorder?.id ?? null;
    const disorderRows = useDisorderRows(grouping, disorderQuery);
    const resourceRows = useResourceRows(resourceType && { type: resourceType, disorderId, query: resourceQuery });

    const openDisorder = useCallback(
        (id: string) => {
            setSelectedId(id);
            if (!isWide) {
                router.push(`/disorders/${id}`);
            }
        },
        [isWide, router],
    );

    function selectResourceType(type: TResourceType | null): void {
        setResourceType(type);
        setResourceQuery('');
    }

    const strip = (
        <ResourceStrip
            disorder={disorder}
            type={resourceType}
            onSelectDisorder={setSelectedId}
            onSelectType={selectResourceType}
        />
    );
    const disorderList = (
        <LibraryList
            rows={disorderRows}
            selectedDisorderId={disorderId}
            onSelectDisorder={openDisorder}
            emptyMessage={t('common:fields.noMatches')}
            footer={
                <View className="items-center p-4">
                    <Button
                        variant="ghost"
                        icon={LibraryBig}
                        label={t('browseStarter')}
                        onPress={() => router.push('/library')}
                    />
                </View>
            }
        >
            {strip}
            <SearchField label={t('search')} value={disorderQuery} onChange={setDisorderQuery} />
            <SegmentedControl
                label={t('grouping.label')}
                options={GROUPINGS.map((value) => ({ value, label: t(`grouping.${value}`) }))}
                value={grouping}
                onChange={setGrouping}
            />
        </LibraryList>
    );
    const resourceList = resourceType && (
        <LibraryList
            rows={resourceRows}
            selectedDisorderId={disorderId}
            onSelectDisorder={openDisorder}
            emptyMessage={resourceQuery === '' ? t(`strip.empty.${resourceType}`) : t('common:fields.noMatches')}
        >
            {!isWide && strip}
            <ResourceListHeading type={resourceType} onClose={() => selectResourceType(null)} />
            <SearchField label={t('assignments:search')} value={resourceQuery} onChange={setResourceQuery} />
        </LibraryList>
    );

    if (!isWide) {
        return resourceList ?? disorderList;
    }
    const detail = disorder ? (
        <DisorderDetail key={disorder.id} disorder={disorder} />
    ) : (
        <EmptyState icon={BookOpen} title={t('choose.title')} message={t('choose.message')} />
    );
    return <SplitLayout list={disorderList} detail={resourceList ?? detail} />;
}

export function DisorderTabScreen(): ReactNode {
    const { t } = useTranslation(['disorders', 'shell']);
    const router = useRouter();
    const hasDisorders = useSortedDisorders().length > 0;
    const isLoaded = useIsTierComplete('summary');
    const emptyState = isLoaded ? <NoDisordersState /> : <LibraryLoadingState />;
    return (
        <TabPage
            title={t('shell:destinations.disorders')}
            layout={hasDisorders ? 'fill' : 'scroll'}
            width="full"
            actions={
                <IconButton
                    icon={Plus}
                    variant="secondary"
                    label={t('editor.newTitle')}
                    onPress={() => router.push('/disorders/new')}
                />
            }
        >
            {hasDisorders ? <LibraryBrowser /> : emptyState}
        </TabPage>
    );
}
