// A browser cannot set the screen's brightness.
export function raiseBrightness(): void {}

export function restoreBrightness(): void {}
