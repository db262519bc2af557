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

.notification-banner {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  display: flex;
  border-radius: 14px;
  background: #26323d;
  box-shadow: 0 4px 16px #0006;
  animation: hide-banner 0s forwards;
}

.notification-banner button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #7dd3fc;
  font: 15px/1.4 Anuphan-Regular;
  cursor: pointer;
}

.notification-banner button:first-child {
  display: grid;
  flex: 1;
  color: #fff;
  text-align: start;
  overflow-wrap: anywhere;
}

@keyframes hide-banner {
  to {
    visibility: hidden;
  }
}
