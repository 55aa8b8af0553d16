// The icon and name of each resource format.

import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';

import { IconTile, type TIcon } from '@/components/ui/Icon';
import type { TResourceFormat } from '@/domain/resources/format';

export const RESOURCE_FORMAT_ICONS: Record<TResourceFormat, TIcon> = {
    quiz: MessageCircleQuestionMark,
    exercise: ListChecks,
    questionnaire: ClipboardList,
    video: CirclePlay,
    pdf: FileText,
    article: Newspaper,
};

export function ResourceFormatIcon({ format, size }: { format: TResourceFormat; size?: 'md' | 'lg' }): ReactNode {
    return <IconTile icon={RESOURCE_FORMAT_ICONS[format]} size={size} />;
}
