export const DEVICES = {
  phone: {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
  small: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0, left: 0, right: 0 },
  },
  landscape: {
    viewport: { width: 844, height: 390 },
    safeAreaInsets: { top: 0, bottom: 21, left: 47, right: 47 },
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, bottom: 20, left: 0, right: 0 },
  },
};

export type DeviceName = keyof typeof DEVICES;
