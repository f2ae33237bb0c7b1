/* These WOFF files are smaller than their WOFF2 twins. A browser fetches the first only for a name that needs it. */
@font-face {
  font-family: 'Zilla Slab';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/zilla-slab/files/zilla-slab-latin-ext-600-normal.woff');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
@font-face {
  font-family: 'Zilla Slab';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/zilla-slab/files/zilla-slab-latin-600-normal.woff');
}
