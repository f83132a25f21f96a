:root,
.stage {
  --ground: light-dark(#ffffff, #0b0e1a);
  --raised: light-dark(#eef1fa, #1a2038);
  --rule: light-dark(#d5daeb, #2b3354);
  --text: light-dark(#10142b, #f2f4fb);
  --muted: light-dark(#545b78, #a6aecb);
  --block: light-dark(#1534b4, #152a86);
  --on-block: #ffffff;
  --accent: light-dark(#1534b4, #9db4ff);
  --hot: #ff8424;
  --on-hot: #10142b;
  --danger: light-dark(#b3261e, #ff9a8f);
  --pressed: rgb(128 140 190 / 28%);
}

:root {
  color-scheme: light dark;
  --font: 'Archivo Variable', system-ui, sans-serif;
  --measure: 52rem;
  /* Side padding that clears a notch and centres the content on a wide screen. */
  --gutter: max(
    16px,
    var(--ion-safe-area-left, 0px),
    var(--ion-safe-area-right, 0px),
    calc((100vw - var(--measure)) / 2)
  );
}

.stage {
  color-scheme: dark;
}

html,
body {
  background: var(--ground);
  color: var(--text);
  font-family: var(--font);
  line-height: 1.35;
}
