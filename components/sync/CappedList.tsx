// Shows a long list a page at a time, since an import can queue thousands of edits.

import { type ComponentType, Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

const PAGE_SIZE = 10;

interface ICappedListProps<TItem> {
    items: readonly TItem[];
    renderItem: (item: TItem) => ReactNode;
    container?: ComponentType<{ children: ReactNode }>;
}

export function CappedList<TItem>({
    items,
    renderItem,
    container: Container = Fragment,
}: ICappedListProps<TItem>): ReactNode {
    const { t } = useTranslation('sync');
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
    const hiddenCount = items.length - visibleCount;

    return (
        <>
            <Container>{items.slice(0, visibleCount).map(renderItem)}</Container>
            {hiddenCount > 0 && (
                <Button
                    variant="ghost"
                    label={t('showMore', { hiddenCount })}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </>
    );
}
