@font-face {
  font-family: Roboto;
  font-display: swap;
  src: url('./fonts/Roboto.ttf');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  font-display: swap;
  src: url('./fonts/Roboto_bold.ttf');
}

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
}

#root {
  display: flex;
  overflow: hidden;
}

/* Drawn inside, since cards and scrolling lists would clip a ring outside. */
:focus-visible {
  outline: 2px solid #e65100;
  outline-offset: -2px;
}

/* A field shows its focus by its own border. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
