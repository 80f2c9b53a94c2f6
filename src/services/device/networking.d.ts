import 'react-native';

declare module 'react-native' {
  /** React Native exports this object, but its default type declarations omit it. */
  export const Networking: {
    clearCookies: (callback: (hadCookies: boolean) => void) => void;
  };
}
