import { html } from './html';

/** assets/artwork/logo.svg as inline markup, because the printer cannot load the app's assets. */
export const LOGO = html`<svg width="44" height="44" viewBox="0 0 96 96">
  <rect width="96" height="96" fill="#1D5A43" />
  <g transform="translate(8.6 8.6) scale(.82)" fill="#FBF3E4">
    <ellipse cx="23.5" cy="44" rx="7" ry="9.5" transform="rotate(-24 23.5 44)" />
    <ellipse cx="38.5" cy="28.5" rx="7.5" ry="10.5" transform="rotate(-9 38.5 28.5)" />
    <ellipse cx="57.5" cy="28.5" rx="7.5" ry="10.5" transform="rotate(9 57.5 28.5)" />
    <ellipse cx="72.5" cy="44" rx="7" ry="9.5" transform="rotate(24 72.5 44)" />
    <path
      d="M48 44c8 0 11 6 15 11 3 4 7 7 7 13 0 7-5 10-11 10-4 0-7-1.5-11-1.5S41 78 37 78c-6 0-11-3-11-10 0-6 4-9 7-13 4-5 7-11 15-11z"
    />
    <path d="M48 55.5v13M41.5 62h13" stroke="#1D5A43" stroke-width="5.5" stroke-linecap="round" />
  </g>
</svg>`;
