import {fail, succeeds} from './run.mjs';

const quiet = {stdio: 'ignore'};

function installFromDebian() {
  if (!succeeds('apt-cache --version', quiet)) return false;
  const sudo = process.getuid() === 0 ? '' : 'sudo -n ';
  return succeeds(
    `${sudo}apt-get update -qq && ${sudo}env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends chromium && chromium --version`,
  );
}

/** Finds a Chromium where the browser tests look for one, or installs one. */
export function ensureBrowser() {
  if (process.env.CHROMIUM_PATH || succeeds('chromium --version', quiet))
    return;
  console.error('Installing Chromium for the browser tests.');
  if (installFromDebian() || succeeds('npx playwright install chromium'))
    return;
  fail('Chromium could not be installed. Install it, or set CHROMIUM_PATH.');
}
