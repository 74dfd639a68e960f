import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function chromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
