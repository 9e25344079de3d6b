import type { ReactElement, ReactNode } from 'react';

// Inputs on a device grow with their text and draw no focus ring, and lists show no scrollbar.
const PHONE_CSS = `
  textarea { field-sizing: content; }
  input, textarea, [tabindex] { outline: none; }
  * { scrollbar-width: none; word-break: keep-all; }
`;

export function BrowserFrame({ children }: { children?: ReactNode }): ReactElement {
  return (
    <>
      <style>{PHONE_CSS}</style>
      {children}
    </>
  );
}
