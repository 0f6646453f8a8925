declare module '*.tiles' {
  const assetModule: number;
  export default assetModule;
}
