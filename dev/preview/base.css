@font-face {
  font-family: Outfit-Bold;
  src: url('../../assets/fonts/Outfit-Bold.ttf');
}
@font-face {
  font-family: Poppins-Regular;
  src: url('../../assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../assets/fonts/Poppins-Bold.ttf');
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
}
#root {
  display: flex;
  overflow: hidden;
}
