import { View } from 'react-native';

// Jest's stand-in for a view cannot be measured, and the Climb scene draws only once it has a size.
Object.assign(View.prototype, { getBoundingClientRect: () => ({ width: 390, height: 230 }) });
