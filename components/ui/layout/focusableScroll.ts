// Lets a browser's keyboard scroll a scroll view whose content holds no control.

import { Platform, type ViewProps } from 'react-native';

export const FOCUSABLE_SCROLL_PROPS = Platform.select<Pick<ViewProps, 'tabIndex'>>({ web: { tabIndex: 0 } });
