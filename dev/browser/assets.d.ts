// What Metro exports for an asset on the web.

declare module '*.wav' {
  const uri: string;
  export default uri;
}

declare module '*.svg' {
  const image: { uri: string };
  export default image;
}
