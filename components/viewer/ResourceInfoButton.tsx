// Opens a resource's description and source note, which would otherwise take room from the viewer.

import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { TRecord } from '@/domain/tables';

export function ResourceInfoButton({ resource }: { resource: TRecord<'resources'> }): ReactNode {
    const { t } = useTranslation('activities');
    const [isOpen, setIsOpen] = useState(false);
    const { title, description, sourceNote } = resource;
    if (!description && !sourceNote) {
        return null;
    }
    return (
        <>
            <IconButton icon={Info} label={t('viewer.about')} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title={title} onClose={() => setIsOpen(false)}>
                    {description ? <AppText variant="large">{description}</AppText> : null}
                    {sourceNote ? <AppText tone="muted">{t('viewer.source', { sourceNote })}</AppText> : null}
                </Sheet>
            )}
        </>
    );
}
