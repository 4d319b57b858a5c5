/** Metro resolves an import of an HTML file to the id of an asset. */
declare module '*.html' {
  const assetModule: number;
  export default assetModule;
}
