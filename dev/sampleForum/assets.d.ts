declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.gif' {
  const assetId: number;
  export default assetId;
}

declare module '*.webm' {
  const assetId: number;
  export default assetId;
}
