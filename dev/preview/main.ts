const wideWindowQuery = matchMedia('(min-width: 860px) and (min-height: 500px)');

/** The path /app shows the app alone in a window of any size. */
const allowsFrame = location.pathname === '/';

if (allowsFrame) {
  wideWindowQuery.addEventListener('change', () => location.reload());
}

if (allowsFrame && wideWindowQuery.matches) {
  void import('./frameEntry');
} else {
  void import('./appEntry');
}
