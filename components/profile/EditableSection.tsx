// A Profile section that shows a record's values in a card, and edits them in a sheet.

import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

interface IEditableSectionProps<TValue> {
    title: string;
    editLabel: string;
    record: TValue;
    /** `original` is `record` as it was when Edit was pressed, so a value that syncs meanwhile is not overwritten. */
    renderSheet: (props: { original: TValue; onClose: () => void }) => ReactNode;
    /** Replaces the card while there are no `children`. */
    emptyMessage?: string;
    children: ReactNode;
}

export function EditableSection<TValue>({
    title,
    editLabel,
    record,
    renderSheet,
    emptyMessage,
    children,
}: IEditableSectionProps<TValue>): ReactNode {
    const { t } = useTranslation();
    // Keeping the element spares the open sheet a render when its save changes `record`.
    const [sheet, setSheet] = useState<ReactNode>(null);
    return (
        <Section
            title={title}
            action={{
                label: t('actions.edit'),
                accessibilityLabel: editLabel,
                icon: Pencil,
                onPress: () => setSheet(renderSheet({ original: record, onClose: () => setSheet(null) })),
            }}
        >
            {!children && emptyMessage ? <EmptyNote message={emptyMessage} /> : <Card>{children}</Card>}
            {sheet}
        </Section>
    );
}
