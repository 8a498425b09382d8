import type Check from 'lucide-react-native/icons/check';

/** The default export of any `lucide-react-native/icons/<name>` module. */
export type IconComponent = typeof Check;
