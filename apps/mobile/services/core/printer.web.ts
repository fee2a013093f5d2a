const FRAME_ID = 'print-frame';

/** In a browser expo-print ignores its HTML and prints the app, so the page goes into a frame that is printed alone. */
export async function printPage(html: string): Promise<void> {
  // Not every browser says when its dialog has closed.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  // Some browsers print nothing from a frame that is not displayed.
  frame.style.cssText = 'position: fixed; left: -1000px; top: 0; width: 794px; height: 1123px; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
