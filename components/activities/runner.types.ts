// The props that the resource viewer gives to the runner of each format.

import type { IAssignmentTarget } from '@/domain/activities/completion';
import type { IResourceContent } from '@/domain/resources/content';

export interface IRunnerProps {
    /** Not localized. A runner must be remounted when it changes. */
    content: IResourceContent;
    /** Null in a preview, which saves nothing. */
    target: IAssignmentTarget | null;
    isCalmMode: boolean;
    onClose: () => void;
}
