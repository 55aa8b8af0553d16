// The browser's entry in the list of signed-in devices, such as "Firefox · Windows".

import Bowser from 'bowser';

export function getDeviceName(): string {
    const { browser, os } = Bowser.parse(navigator.userAgent);
    return [browser.name, os.name].filter(Boolean).join(' · ');
}
