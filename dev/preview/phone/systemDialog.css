.system-dialog {
  box-sizing: border-box;
  width: min(300px, 100vw - 32px);
  padding: 22px 16px 16px;
  border: 0;
  border-radius: 30px;
  outline: 0;
  background: light-dark(#f7f7f9, #26272c);
  color: light-dark(#111, #f5f5f7);
  box-shadow: 0 16px 48px #0004;
}

.system-dialog::backdrop {
  background: light-dark(#0005, #0009);
}

.system-dialog.sheet {
  width: min(420px, 100vw - 16px);
  max-width: none;
  margin-bottom: 8px;
  padding-bottom: max(16px, var(--inset-bottom) - 8px);
  border-radius: 36px;
}

.system-dialog h2,
.system-dialog p {
  margin: 0 8px 6px;
  overflow-wrap: anywhere;
}

.system-dialog h2 {
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}

.system-dialog p {
  margin-bottom: 18px;
  color: light-dark(#4a4a50, #c2c2c8);
  font-size: 15px;
  line-height: 20px;
  white-space: pre-line;
}

.system-dialog button {
  display: block;
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  padding: 10px 18px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#e6e6ea, #3a3b41);
  color: inherit;
  font-size: 16px;
  font-weight: 550;
  cursor: pointer;
}

.system-dialog button:active {
  opacity: 0.6;
}

.system-dialog button.primary {
  background: #0a66e0;
  color: #fff;
}

.system-dialog button.destructive {
  color: light-dark(#b81d1d, #ff9c9c);
}

.system-dialog button:has(small) {
  border-radius: 18px;
  background: light-dark(#fff, #313238);
  text-align: start;
}

.system-dialog small {
  display: block;
  margin-top: 2px;
  color: light-dark(#5a5a60, #b4b4bb);
  font-size: 13px;
  font-weight: 400;
}
