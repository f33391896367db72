declare module '*.jpg' {
  /** What Metro makes of a picture, for `Asset.fromModule`. */
  const asset: number;
  export default asset;
}
