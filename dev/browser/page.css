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
@font-face {
  font-family: Caveat-SemiBold;
  src: url('@expo-google-fonts/caveat/600SemiBold/Caveat_600SemiBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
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
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* Text fields draw their own focus state, as on a phone. */
input,
textarea {
  outline: none;
}

/* A covered screen stays laid out, as on a phone. Under display: none a list mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Text in a row shrinks below its longest word, as on a phone. */
[dir='auto'] {
  min-width: 0;
}
