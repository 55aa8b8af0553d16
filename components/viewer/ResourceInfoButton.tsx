// Opens a resource's description and source note, which would otherwise take room from the viewer.

import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { TLanguage } from '@/domain/languages';
import { getTextLanguage } from '@/domain/resources/content';
import type { TRecord } from '@/domain/tables';

interface IResourceInfoButtonProps {
    /** Already localized to `language`. */
    resource: TRecord<'resources'>;
    language: TLanguage;
}

export function ResourceInfoButton({ resource, language }: IResourceInfoButtonProps): ReactNode {
    const { t } = useTranslation('activities');
    const [isOpen, setIsOpen] = useState(false);
    const { title, description, sourceNote, language: sourceLanguage } = resource;
    const descriptionLanguage = getTextLanguage(resource, 'description', { language, sourceLanguage });
    if (!description && !sourceNote) {
        return null;
    }
    return (
        <>
            <IconButton icon={Info} label={t('viewer.about')} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title={title} onClose={() => setIsOpen(false)}>
                    {description ? (
                        <AppText variant="large" language={descriptionLanguage}>
                            {description}
                        </AppText>
                    ) : null}
                    {sourceNote ? <AppText tone="muted">{t('viewer.source', { sourceNote })}</AppText> : null}
                </Sheet>
            )}
        </>
    );
}
