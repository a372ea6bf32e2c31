@font-face {
  font-family: 'Commissioner-Regular';
  src: url('../../app/assets/fonts/Commissioner-Regular.ttf');
}

@font-face {
  font-family: 'Commissioner-SemiBold';
  src: url('../../app/assets/fonts/Commissioner-SemiBold.ttf');
}

@font-face {
  font-family: 'Commissioner-Bold';
  src: url('../../app/assets/fonts/Commissioner-Bold.ttf');
}

@font-face {
  font-family: 'FontAwesome6Free-Solid';
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* Phones draw scroll indicators over the content. */
* {
  scrollbar-width: none;
}
