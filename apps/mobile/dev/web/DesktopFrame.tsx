import type { CSSProperties, ReactNode } from 'react';

const MAX_PHONE_WIDTH = 520;

export function isDesktopWindow(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the page again in a frame, so that the app measures a window of a phone's size. */
export function DesktopFrame(): ReactNode {
  return (
    <div style={pageStyle}>
      <iframe title="Hoverbook" src={window.location.href} style={phoneStyle} />
    </div>
  );
}

const pageStyle: CSSProperties = {
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  background: '#D5D9E0',
};

const phoneStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  border: '8px solid #0B0D11',
  borderRadius: 52,
  background: '#0B0D11',
  boxShadow: '0 24px 64px rgba(11, 13, 17, 0.28)',
};
