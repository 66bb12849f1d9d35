// Runs before the first paint. The content security policy forbids an inline script.

function applyColorScheme() {
  const systemScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  document.documentElement.dataset.colorScheme =
    localStorage.getItem('nowlane.colorScheme') ?? systemScheme;
}

/**
 * Switches to a release that an earlier visit downloaded. Activation deletes the previous release's
 * files and needs a reload, so it happens only at start, before the user has typed anything.
 */
async function activateWaitingRelease() {
  const startUrl = location.href;
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    history.replaceState(null, '', startUrl);
    location.reload();
  });
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}

async function downloadLatestRelease() {
  try {
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    await registration.update();
  } catch {
    // The server is unreachable. The installed release keeps running until the next attempt.
  }
}

applyColorScheme();

if ('serviceWorker' in navigator) {
  activateWaitingRelease();
  addEventListener('load', downloadLatestRelease);
  document.addEventListener('visibilitychange', downloadLatestRelease);
}
