// The factor of the patient's text size, for text that class names do not reach, such as an article in a web view.

import { createContext, useContext } from 'react';

export const TextScaleContext = createContext(1);

export function useTextScale(): number {
    return useContext(TextScaleContext);
}
