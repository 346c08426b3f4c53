const wideWindowQuery = matchMedia('(min-width: 860px) and (min-height: 500px)');

wideWindowQuery.addEventListener('change', () => location.reload());

if (wideWindowQuery.matches) {
  void import('./frameEntry');
} else {
  void import('./appEntry');
}
