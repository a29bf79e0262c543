// expo-modules-core types every environment variable as `any`.
declare namespace NodeJS {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Only interfaces merge.
  interface ProcessEnv {
    [name: string]: string | undefined
  }
}
