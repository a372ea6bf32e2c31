import which from 'which';

export const PHONE_OPTIONS = {
  viewport: { width: 393, height: 852 },
  hasTouch: true,
};

export function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath)
    throw new Error(
      '"chromium" is not on PATH. Set CHROMIUM_PATH to its executable.',
    );
  // Software WebGL, for the Skia chart on a machine without a GPU.
  return { executablePath, args: ['--enable-unsafe-swiftshader'] };
}
