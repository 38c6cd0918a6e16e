import { Platform } from 'react-native';

const inBrowser = (style) => (Platform.OS === 'web' ? style : {});

/** Has a browser keep a view's pixels apart, to move or repaint them without their neighbours. */
export const OWN_LAYER = inBrowser({ willChange: 'transform' });

/** For a positioned view whose size is set from outside: a change in it lays out nothing else. */
export const OWN_LAYOUT = inBrowser({ contain: 'size layout' });
