/** Stands in for a photo. Its bright sky is the hardest background for white text. */
export const LANDSCAPE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 160 120">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#a8d4f5"/><stop offset="0.6" stop-color="#fff3d9"/></linearGradient>
  <rect width="160" height="120" fill="url(#sky)"/>
  <circle cx="96" cy="40" r="9" fill="#fffdf2"/>
  <path d="M0 62L34 42L62 58L84 50L120 64L160 46V120H0Z" fill="#8fa9b8"/>
  <path d="M0 76Q50 58 96 74T160 70V120H0Z" fill="#7fa35b"/>
  <path d="M0 100Q70 72 160 96V120H0Z" fill="#c9b263"/>
</svg>`;
