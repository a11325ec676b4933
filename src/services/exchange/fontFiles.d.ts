/** Metro gives the number of a bundled asset. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

/** Vite gives its address. */
declare module '*.ttf?url' {
  const address: string;
  export default address;
}
