@font-face {
  font-family: Anuphan-Regular;
  src: url('../../assets/fonts/Anuphan-Regular.ttf');
}

@font-face {
  font-family: Anuphan-Medium;
  src: url('../../assets/fonts/Anuphan-Medium.ttf');
}

@font-face {
  font-family: Anuphan-SemiBold;
  src: url('../../assets/fonts/Anuphan-SemiBold.ttf');
}

@font-face {
  font-family: Anuphan-Bold;
  src: url('../../assets/fonts/Anuphan-Bold.ttf');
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

/* Phones draw neither a focus ring around a text field nor a permanent scrollbar. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline text field grows with its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

#root:has(> .phone-frame) {
  background: #c9d1d9;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 48px);
  margin: auto;
  border: 8px solid #0a1117;
  border-radius: 28px;
}
