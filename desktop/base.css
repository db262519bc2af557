@font-face {
  font-family: Anuphan-Regular;
  src: url('../assets/fonts/Anuphan-Regular.ttf');
}

@font-face {
  font-family: Anuphan-Medium;
  src: url('../assets/fonts/Anuphan-Medium.ttf');
}

@font-face {
  font-family: Anuphan-SemiBold;
  src: url('../assets/fonts/Anuphan-SemiBold.ttf');
}

@font-face {
  font-family: Anuphan-Bold;
  src: url('../assets/fonts/Anuphan-Bold.ttf');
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

/* A text field's frame and caret show its focus, as on a phone. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline text field grows with its text. */
textarea {
  field-sizing: content;
}
