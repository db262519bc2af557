@import '../../desktop/base.css';

/* Phones draw no permanent scrollbar. */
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

.camera-picture {
  flex: 1;
  background: linear-gradient(160deg, #5d6870, #2b333a);
}

.camera-form {
  position: fixed;
  inset: 72px 16px auto;
  display: flex;
  gap: 8px;
}

.camera-form > * {
  padding: 10px 14px;
  font: 15px Anuphan-Regular;
}

.camera-form > input {
  flex: 1;
}
