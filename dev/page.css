@font-face {
  font-family: Inter-Light;
  src: url('../assets/fonts/Inter-Light.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Bravura;
  src: url('../assets/fonts/Bravura.otf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}
html {
  background: #34393a;
}
#app {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  background: #000;
}

/* A phone's scroll bars take no room. */
#app * {
  scrollbar-width: none;
}

/* A phone redraws only the view that moved. Without these hints a browser repaints the page. */
[data-testid='needle'],
[data-testid='trace'] {
  will-change: transform;
}
#app svg {
  contain: strict;
}

#announcements {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
#app pre {
  margin: 16px;
  color: #fff;
  white-space: pre-wrap;
}
#panel {
  display: none;
}

@media (min-width: 1040px) {
  /* The body is the phone's frame, and its transform keeps sheets and dialogs inside. */
  body {
    position: absolute;
    top: 50%;
    left: calc(50% - 150px);
    width: 390px;
    height: min(844px, 100vh - 16px);
    transform: translate(-50%, -50%);
  }
  #app {
    border-radius: 16px;
  }
  #panel {
    display: grid;
    gap: 16px;
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    width: 280px;
    color: #f4f7f7;
    color-scheme: dark;
    font: 14px/1.4 Inter-Regular, sans-serif;
  }
  #panel fieldset {
    display: grid;
    grid-template-columns: 100%;
    gap: 8px;
    min-width: 0;
    margin: 0;
    padding: 12px;
    border: 1px solid #7a8688;
    border-radius: 4px;
  }
  #panel label,
  #panel form {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  #panel :is(input, select, button) {
    font: inherit;
    max-width: 100%;
  }
  #panel :is(select, input[type='number']) {
    box-sizing: border-box;
    width: 96px;
  }
  #panel p {
    margin: 0;
  }
}
