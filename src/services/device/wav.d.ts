declare module '*.wav' {
  const asset: import('expo-audio').AudioSource;
  export default asset;
}
