export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE = { width: 360, height: 740 };
export const TABLET = { width: 820, height: 1180 };

export const sideways = ({ width, height }) => ({ width: height, height: width });
