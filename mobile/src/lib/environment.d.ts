declare namespace NodeJS {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Only interfaces merge.
  interface ProcessEnv {
    /** The address of the contribution server. Metro inlines it at build time. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
