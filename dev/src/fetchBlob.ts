export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

/** Returns an object URL, which stays readable offline like an asset bundled with the phone app. */
export async function preloadAsset(url: string): Promise<string> {
  return URL.createObjectURL(await fetchBlob(url));
}
