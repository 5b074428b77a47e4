import type * as Phone from './tray';

/** A browser tab has no tray, so the app shows each message itself. */
export const showInTray: typeof Phone.showInTray = async () => false;

export const openTray: typeof Phone.openTray = () => () => undefined;
