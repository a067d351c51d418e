const BANNER_DURATION_MS = 5000;
const BANNER_CLASS_NAME = 'system-banner';

export function removeSystemBanner(): void {
  document.querySelector(`.${BANNER_CLASS_NAME}`)?.remove();
}

/** Draws a banner above the app, in place of user interface that the operating system would present. */
export function showSystemBanner(title: string, body: string, onPress?: () => void): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const banner = document.createElement('button');
  banner.className = BANNER_CLASS_NAME;
  banner.dataset.testid = BANNER_CLASS_NAME;
  banner.append(heading, body);
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };

  removeSystemBanner();
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
