/** Makes the browser preview behave like a phone where the two differ. */
export function configureBrowserPage(): void {
  // SVG text inherits the page's font in a browser, and uses the system font on a phone.
  document.body.style.fontFamily = '-apple-system, "Segoe UI", Roboto, Arial, sans-serif';

  // NetInfo listens to `navigator.connection`, which Chromium's offline emulation does not notify.
  const { connection } = navigator as { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }
}
