declare module '*.svg' {
  /** The id under which Metro registered the asset. */
  const assetId: number;
  export default assetId;
}
