@import '@fontsource-variable/roboto';

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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

:focus-visible {
  outline: 2px solid #3b82f6;
  outline-offset: 1px;
}

input:focus-visible,
textarea:focus-visible {
  outline: none;
}
