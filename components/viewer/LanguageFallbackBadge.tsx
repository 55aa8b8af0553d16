// Shows that a resource, or part of it, is not in the reader's language.

import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IResourceContent } from '@/domain/resources/content';
import { getLanguageFallback } from '@/domain/resources/languageFallback';
import { useLanguage } from '@/hooks/ui/useLanguage';

export function LanguageFallbackBadge({
    content,
    className,
}: {
    content: IResourceContent;
    className?: string;
}): ReactNode {
    const { t } = useTranslation('activities');
    const fallback = getLanguageFallback(content, useLanguage());
    if (!fallback) {
        return null;
    }
    const label = t(`viewer.fallback.${fallback}.${content.resource.language}`);
    return <Badge tone="warning" icon={Languages} label={label} className={className} />;
}
