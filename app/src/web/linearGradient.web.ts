/** The chart library insists on this native package at import. No chart of ours draws with it. */
export { View as LinearGradient } from 'react-native';
