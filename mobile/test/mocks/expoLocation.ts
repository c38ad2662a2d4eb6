import { Platform } from 'react-native';

function createLocationSystem() {
  return {
    permissionStatus: 'granted',
    promptCount: 0,
    lastKnownLocation: null,
    watchCallbacks: new Set<(location: unknown) => void>(),
  };
}

export const locationSystem = createLocationSystem();
export const Accuracy = { Low: 2 };

export function resetLocationSystem() {
  Object.assign(locationSystem, createLocationSystem());
}

export function buildLocation(latitude: number, longitude: number, ageMs = 0) {
  return { coords: { latitude, longitude }, timestamp: Date.now() - ageMs };
}

export function emitLocation(latitude: number, longitude: number) {
  locationSystem.watchCallbacks.forEach((callback) => callback(buildLocation(latitude, longitude)));
}

function checkPermission() {
  if (locationSystem.permissionStatus !== 'granted') {
    throw new Error('Not authorized to use location services');
  }
}

export async function getForegroundPermissionsAsync() {
  const status = locationSystem.permissionStatus;
  // Android prompts again after one denial or an expired one-time grant.
  const canAskAgain = status !== 'denied' || Platform.OS === 'android';
  return { status, granted: status === 'granted', canAskAgain };
}

/** The user declines the prompt. */
export async function requestForegroundPermissionsAsync() {
  locationSystem.promptCount += 1;
  locationSystem.permissionStatus = 'denied';
  return getForegroundPermissionsAsync();
}

export async function getLastKnownPositionAsync({ maxAge = Infinity } = {}) {
  checkPermission();
  const location = locationSystem.lastKnownLocation;
  return location && Date.now() - location.timestamp <= maxAge ? location : null;
}

export async function watchPositionAsync({ mayShowUserSettingsDialog = true }, callback) {
  checkPermission();
  // Android asks the user to turn on network location.
  locationSystem.promptCount += mayShowUserSettingsDialog ? 1 : 0;
  locationSystem.watchCallbacks.add(callback);
  await new Promise((resolve) => setTimeout(resolve, 50));
  return { remove: () => locationSystem.watchCallbacks.delete(callback) };
}
