html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;

  /* Each weight is a family of its own, which the browser must not embolden again. */
  font-synthesis: none;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* The app draws its own focus border around a text field. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so these override the padding that reads it. */
[style*='safe-area-inset'] {
  padding-top: max(env(safe-area-inset-top), 12px) !important;
}

.framed [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}
