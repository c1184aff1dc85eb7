@font-face {
  font-family: Figtree-Regular;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
