// Combines class names so that a caller's class overrides a component's default.

import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

export function mergeClassNames(...classValues: ClassValue[]): string {
    return twMerge(clsx(classValues));
}
