declare module '*.db' {
  /** The file's identifier in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
