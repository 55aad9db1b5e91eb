@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  font-style: italic;
  src: url('../../src/assets/fonts/Poppins-Medium_italic.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Nunito-Regular;
  src: url('../../src/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: Nunito-SemiBold;
  src: url('../../src/assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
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

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}
