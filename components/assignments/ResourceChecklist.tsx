// A searchable list of the library's resources, grouped by disorder, from which several are selected.

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { AppText } from '@/components/ui/AppText';
import { Checkbox } from '@/components/ui/fields/Checkbox';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { SearchField } from '@/components/ui/fields/SearchField';
import { Icon } from '@/components/ui/Icon';
import { measureFocusedField } from '@/components/ui/layout/measureFocusedField';
import { RESOURCE_FORMAT_ICONS } from '@/components/ui/ResourceFormat';
import type { IAssignableResource } from '@/domain/assignments/assignableResources';
import { getResourceFormat } from '@/domain/resources/format';
import { searchEntries } from '@/domain/search';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useRowListProps } from '@/hooks/ui/useRowListProps';

interface IResourceChecklistProps {
    entries: IAssignableResource[];
    selectedIds: string[];
    onChange: (selectedIds: string[]) => void;
    /** Resources to mark as already assigned. */
    assignedIds?: string[];
    /** Fields above the search field. */
    header?: ReactNode;
    errorMessage?: string;
}

export function ResourceChecklist({
    entries,
    selectedIds,
    onChange,
    assignedIds,
    header,
    errorMessage,
}: IResourceChecklistProps): ReactNode {
    const rowListProps = useRowListProps();
    const listRef = useRef<FlashListRef<IAssignableResource>>(null);
    const fieldsRef = useRef<View>(null);
    // In large text, pinned fields would leave the list no room.
    const areFieldsInList = useLayoutSize() === 'narrow';
    const { t } = useTranslation(['assignments', 'common']);
    const [query, setQuery] = useState('');
    const matches = searchEntries(entries, query);

    function renderEntry({ disorder, resource }: IAssignableResource, index: number): ReactNode {
        const format = getResourceFormat(resource);
        const formatLabel = t(`common:resourceFormats.${format}`);
        const otherIds = selectedIds.filter((id) => id !== resource.id);
        return (
            <>
                {matches[index - 1]?.disorder !== disorder && (
                    <AppText variant="label" tone="accent" headingLevel={3} className="px-4 pt-3 pb-1">
                        {disorder.name}
                    </AppText>
                )}
                <Checkbox
                    className="px-4"
                    label={resource.title}
                    description={assignedIds?.includes(resource.id) ? t('alreadyOpen', { formatLabel }) : formatLabel}
                    trailing={<Icon icon={RESOURCE_FORMAT_ICONS[format]} />}
                    value={selectedIds.includes(resource.id)}
                    onChange={(isChecked) => onChange(isChecked ? [...otherIds, resource.id] : otherIds)}
                />
            </>
        );
    }

    function scrollToFocusedField(): void {
        measureFocusedField(fieldsRef.current, (offset) => listRef.current?.scrollToOffset({ offset }));
    }

    const fields = (
        <View ref={fieldsRef} collapsable={false} className="gap-3 px-4 pb-1">
            {header}
            <SearchField label={t('search')} value={query} onChange={setQuery} />
            {matches.length === 0 && <EmptyNote message={t('common:fields.noMatches')} />}
        </View>
    );

    return (
        <View className="flex-1">
            {!areFieldsInList && fields}
            {errorMessage ? (
                <View className="px-4 py-1">
                    <FieldError message={errorMessage} />
                </View>
            ) : null}
            <FlashList
                {...rowListProps}
                ref={listRef}
                data={matches}
                keyExtractor={({ resource }) => resource.id}
                renderItem={({ item, index }) => <View>{renderEntry(item, index)}</View>}
                ListHeaderComponent={areFieldsInList ? fields : undefined}
                onLayout={areFieldsInList ? scrollToFocusedField : undefined}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
            />
        </View>
    );
}
