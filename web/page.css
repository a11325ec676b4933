@import '@fontsource-variable/roboto';

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Each colour in tokens.ts names both values. The switch that is empty drops one of them. */
:root {
  color-scheme: light dark;
  --if-dark: ;
}

@media (prefers-color-scheme: dark) {
  :root {
    --if-light: ;
    --if-dark: initial;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* White inside blue, so that it shows on a card and on a header alike. A field's box shows its own focus. */
:where(:focus-visible:not(input, textarea, .screen)) {
  outline: 2px solid #3b82f6;
  outline-offset: 2px;
  box-shadow: 0 0 0 2px #fff !important;
}

input,
textarea,
.screen {
  outline: none;
}

input {
  text-overflow: ellipsis;
}

textarea {
  field-sizing: content;
}

.skip {
  position: fixed;
  z-index: 1;
  top: 8px;
  left: 8px;
  width: 72px;
  padding: 8px 0;
  border: 0;
  border-radius: 12px;
  background: #2563eb;
  color: #fff;
  font: 700 14px 'Roboto Variable';
}

.skip:not(:focus) {
  clip-path: inset(50%);
}
