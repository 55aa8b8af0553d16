// Types the translation keys from the English text, so that an unknown key fails the type check.

import type { en } from '@/locales/en';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}
