import { z } from 'zod';

const DEVICE_SETTINGS_KEY = 'yardsong-preview-settings';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']).catch('undetermined');

/** Each `catch` holds the default, which also replaces a value that an older preview stored. */
const deviceSettingsSchema = z.object({
  /** 'microphone', 'silence', 'chosenFile' or the file name of a starter clip. */
  audioSource: z.string().catch('microphone'),
  outputRoute: z.enum(['loudspeaker', 'headset', 'bluetooth']).catch('loudspeaker'),
  connectivity: z.enum(['online', 'offline']).catch('online'),
  watchReachability: z.enum(['reachable', 'unreachable']).catch('reachable'),
  microphonePermission: permissionSchema,
  locationPermission: permissionSchema,
  position: z.enum(['ithaca', 'miami', 'tucson', 'seattle', 'london', 'none']).catch('ithaca'),
  freeSpace: z.enum(['plenty', 'low', 'full']).catch('plenty'),
  screenSize: z.enum(['small', 'phone', 'tablet']).catch('phone'),
  textSize: z.enum(['standard', 'large']).catch('standard'),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 1366 },
};

export function loadDeviceSettings(): DeviceSettings {
  return deviceSettingsSchema.parse(JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'));
}

export function saveDeviceSettings(settings: DeviceSettings): void {
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings));
}
