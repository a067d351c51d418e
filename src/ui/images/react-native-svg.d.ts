import 'react-native-svg';

// Phosphor's per-icon entries are TypeScript sources that pass `className`, which SvgProps does not declare.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
