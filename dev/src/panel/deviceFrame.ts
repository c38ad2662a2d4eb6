import type { ReadonlyStore } from '../../../mobile/src/state/store';
import { type DeviceSettings, SCREEN_SIZES } from '../device/deviceSettings';

/** Wider than an upright tablet, and not a touch screen. */
const DESKTOP_QUERY = '(min-width: 1100px) and (not (pointer: coarse))';

const desktopQuery = window.parent.matchMedia(DESKTOP_QUERY);

/** Turns false when a desktop window is narrowed. The frame then fills the window. */
export const isDesktopLayout: ReadonlyStore<boolean> = {
  getState: () => getDeviceFrame() !== null && desktopQuery.matches,
  subscribe(listener) {
    desktopQuery.addEventListener('change', listener);
    return () => desktopQuery.removeEventListener('change', listener);
  },
};

export function needsDeviceFrame(): boolean {
  return window === window.parent && desktopQuery.matches;
}

/** Loads this page again in an iframe, so that the app's window and modals have a phone's size. */
export function mountDeviceFrame(): void {
  const frame = document.createElement('iframe');
  frame.className = 'device-frame';
  frame.title = 'Yardsong';
  frame.src = '/?framed';
  document.body.classList.add('has-device-frame');
  document.getElementById('root')?.replaceChildren(frame);
}

/** Returns null when the page was opened in a phone- or tablet-sized window. */
export function getDeviceFrame(): HTMLIFrameElement | null {
  return window.frameElement as HTMLIFrameElement | null;
}

export function applyDisplaySettings({ screenSize, textSize }: DeviceSettings): void {
  document.documentElement.dataset.textSize = textSize;
  const { width, height } = SCREEN_SIZES[screenSize];
  getDeviceFrame()?.setAttribute(
    'style',
    `--screen-width: ${width}px; --screen-height: ${height}px`,
  );
}
