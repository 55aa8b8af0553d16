// Valid resource drafts for tests of the editor's rules.

import {
    createDraftText,
    createQuestionDraft,
    createResourceDraft,
    type IQuestionDraft,
    type IResourceDraft,
} from '@/domain/resources/draft/resourceDraft';
import type { TResourceFormat } from '@/domain/resources/format';

export function createTestQuestion(
    prompt: string,
    options = ['Yes', 'No'],
    correctIndex: number | null = 0,
): IQuestionDraft {
    return {
        ...createQuestionDraft(),
        prompt: createDraftText(prompt),
        options: options.map((option) => createDraftText(option)),
        correctIndex,
    };
}

export function createTestDraft(format: TResourceFormat, overrides: Partial<IResourceDraft> = {}): IResourceDraft {
    return { ...createResourceDraft(format, 'en'), title: createDraftText('Basics', 'Lo básico'), ...overrides };
}

export function createTestQuiz(prompts: string[]): IResourceDraft {
    return createTestDraft('quiz', { questions: prompts.map((prompt) => createTestQuestion(prompt)) });
}
