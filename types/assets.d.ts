declare module '*.svg' {
  const Glyph: import('react').FC<import('react-native-svg').SvgProps>;
  export default Glyph;
}

declare module '*.png' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.css';
